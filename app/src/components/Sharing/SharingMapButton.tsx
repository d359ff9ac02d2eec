import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../ui/IconButton';
import { useShares } from './useShares';

export function SharingMapButton(): ReactElement {
    const navigation = useNavigation();
    const { t } = useTranslation('sharing');
    const isSending = useShares().shares.some(({ status }) => status === 'sending');
    return (
        <IconButton
            variant="map"
            icon="access-point"
            label={t(isSending ? 'isOnButton' : 'title')}
            isActive={isSending}
            onPress={() => navigation.navigate('ShareLocation')}
        />
    );
}
