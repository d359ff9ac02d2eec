import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { NotificationAdapter } from '../services/tracking/adapters';
import { toPermission } from './location';

/** Alternating pauses and pulses. */
export const VIBRATION_PATTERN_MS = [0, 500, 200, 500, 200, 500];

export function createNotificationAdapter(): NotificationAdapter {
    // Without a handler, a notification posted while the app is open is discarded.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowList: true,
            shouldShowBanner: false,
            shouldPlaySound: false,
            shouldSetBadge: false,
        }),
    });
    return {
        getPermission: () => Notifications.getPermissionsAsync().then(toPermission),
        requestPermission: () => Notifications.requestPermissionsAsync().then(toPermission),
        post: async ({ id, title, body, channel, channelName }) => {
            const isAlert = channel === 'alert';
            const hasChannels = Platform.OS === 'android';
            if (hasChannels) {
                await Notifications.setNotificationChannelAsync(channel, {
                    name: channelName,
                    importance: Notifications.AndroidImportance[isAlert ? 'HIGH' : 'LOW'],
                    enableVibrate: isAlert,
                    vibrationPattern: isAlert ? VIBRATION_PATTERN_MS : null,
                });
            }
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, sound: isAlert, sticky: !isAlert },
                trigger: hasChannels ? { channelId: channel } : null,
            });
        },
        dismiss: Notifications.dismissNotificationAsync,
    };
}
