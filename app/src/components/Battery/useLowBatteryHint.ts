import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../providers/dialogs';
import { useObservable, useServices } from '../../providers/services';
import { claimBatteryHint } from '../../services/tracking/batteryHint';
import { updatePreferences } from '../../store/preferences';

// Android rarely sends an event for the battery's level, so it is polled.
const POLL_INTERVAL_MS = 60_000;

export function useLowBatteryHint(): void {
    const { t } = useTranslation('follow');
    const services = useServices();
    const confirm = useConfirm();
    const isForeground = useObservable(services.isForeground);

    const suggestWhenLow = useEffectEvent(async () => {
        const isAccepted =
            (await claimBatteryHint(services).catch(() => false)) &&
            (await confirm({
                title: t('battery.lowTitle'),
                message: t('battery.lowMessage'),
                confirmLabel: t('battery.turnOn'),
                cancelLabel: t('battery.notNow'),
            }));
        if (isAccepted) {
            services.store.dispatch(updatePreferences({ isBatteryMode: true }));
        }
    });

    useEffect(() => {
        if (!isForeground) {
            return undefined;
        }
        void suggestWhenLow();
        const timer = setInterval(() => void suggestWhenLow(), POLL_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [isForeground]);
}
