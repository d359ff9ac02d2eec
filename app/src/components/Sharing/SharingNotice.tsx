import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusPill } from '../ui/StatusPill';
import { useShares } from './useShares';

export function SharingNotice(): ReactElement | null {
    const navigation = useNavigation();
    const { t } = useTranslation('sharing');
    const statuses = useShares().shares.map(({ status }) => status);
    const isSending = statuses.includes('sending');
    if (!isSending && !statuses.includes('stopping')) {
        return null;
    }
    return (
        <StatusPill
            icon={isSending ? 'access-point' : 'timer-sand'}
            label={t(isSending ? 'isOn' : 'isClosing')}
            onPress={() => navigation.navigate('ShareLocation')}
        />
    );
}
