import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferences';
import { IconButton } from '../ui/IconButton';

export function BatteryModeButton(): ReactElement {
    const { t } = useTranslation('follow');
    const { store, playHaptic } = useServices();
    const showToast = useToast();
    const isBatteryMode = useAppSelector((state) => state.preferences.isBatteryMode);

    function toggleBatteryMode(): void {
        store.dispatch(updatePreferences({ isBatteryMode: !isBatteryMode }));
        playHaptic('selection');
        showToast({ message: t(isBatteryMode ? 'battery.off' : 'battery.on') });
    }

    return (
        <IconButton
            icon="battery-heart-variant"
            label={t(isBatteryMode ? 'battery.turnOff' : 'battery.turnOn')}
            variant="map"
            isActive={isBatteryMode}
            onPress={toggleBatteryMode}
        />
    );
}
