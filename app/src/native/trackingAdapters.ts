import * as Battery from 'expo-battery';
import { AppState, Platform, Vibration } from 'react-native';

import { createObservable } from '../services/observable';
import type { BatteryState, TrackingAdapters } from '../services/tracking/adapters';
import { createBrightnessAdapter } from './brightness';
import { locationTaskAdapter } from './locationTask';
import { createNotificationAdapter, VIBRATION_PATTERN_MS } from './notifications';

async function readBattery(): Promise<BatteryState> {
    const { batteryLevel, batteryState } = await Battery.getPowerStateAsync();
    return {
        level: batteryLevel >= 0 ? batteryLevel : null,
        isCharging: [Battery.BatteryState.CHARGING, Battery.BatteryState.FULL].includes(
            batteryState,
        ),
    };
}

export function createTrackingAdapters(): TrackingAdapters {
    // iOS is `inactive` on the way out of the app, which is the last moment to restore brightness.
    const isForeground = createObservable(AppState.currentState === 'active');
    AppState.addEventListener('change', (state) => isForeground.setValue(state === 'active'));
    return {
        locationTask: locationTaskAdapter,
        hasLocationTaskNotification: Platform.OS === 'android',
        notifications: createNotificationAdapter(),
        brightness: createBrightnessAdapter(),
        isForeground,
        readBattery,
        vibrate: () => Vibration.vibrate(VIBRATION_PATTERN_MS),
    };
}
