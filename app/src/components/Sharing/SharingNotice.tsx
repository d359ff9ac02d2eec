import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useObservable, useServices } from '../../providers/services';
import { StatusPill } from '../ui/StatusPill';
import { useShares } from './useShares';

export function SharingNotice(): ReactElement | null {
    const navigation = useNavigation();
    const { t } = useTranslation('sharing');
    const statuses = useShares().shares.map(({ status }) => status);
    const hasTaskFailed = useObservable(useServices().tracker.hasFailed);
    const isSending = statuses.includes('sending');
    if (!isSending && !statuses.includes('stopping')) {
        return null;
    }
    const sendingLabel = t(hasTaskFailed ? 'taskFailed.title' : 'isOn');
    return (
        <StatusPill
            icon={isSending ? 'access-point' : 'timer-sand'}
            label={isSending ? sendingLabel : t('isClosing')}
            onPress={() => navigation.navigate('ShareLocation')}
        />
    );
}
