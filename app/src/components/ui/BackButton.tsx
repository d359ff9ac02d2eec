import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

export function BackButton({ variant }: { variant?: 'map' | 'plain' }): ReactElement {
    const navigation = useNavigation();
    const { t } = useTranslation();
    return (
        <IconButton
            icon="arrow-left"
            label={t('back')}
            variant={variant}
            onPress={navigation.goBack}
        />
    );
}
