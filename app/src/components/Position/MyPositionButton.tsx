import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';

export function MyPositionButton(): ReactElement {
    const { t } = useTranslation('follow');
    const navigation = useNavigation();
    return (
        <IconButton
            icon="lifebuoy"
            label={t('position.title')}
            variant="map"
            onPress={() => navigation.navigate('MyPosition')}
        />
    );
}
