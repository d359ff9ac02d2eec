import * as Brightness from 'expo-brightness';
import { Platform } from 'react-native';

import type { BrightnessAdapter } from '../services/tracking/adapters';

export function createBrightnessAdapter(): BrightnessAdapter {
    let originalLevel: number | null = null;
    let lastChange = Promise.resolve();
    // A restore that overtook its dim would leave the screen dark.
    const enqueue = (change: () => Promise<void>): Promise<void> =>
        (lastChange = lastChange.then(change).catch(console.warn));

    return {
        dim: (level) =>
            enqueue(async () => {
                originalLevel ??= await Brightness.getBrightnessAsync();
                await Brightness.setBrightnessAsync(Math.min(level, originalLevel));
            }),
        restore: () =>
            enqueue(async () => {
                if (originalLevel === null) {
                    return;
                }
                // Android dims only this activity. On iOS the level is system-wide.
                await (Platform.OS === 'android'
                    ? Brightness.restoreSystemBrightnessAsync()
                    : Brightness.setBrightnessAsync(originalLevel));
                originalLevel = null;
            }),
    };
}
