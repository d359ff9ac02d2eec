import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';

import type { CoreAdapters, HapticEffect } from '../services/coreServices';
import { API_URL } from './environment';
import { locationAdapter } from './location';
import { MapboxView } from './MapboxView';
import { observeNetwork } from './network';

const HAPTICS: Record<HapticEffect, () => Promise<void>> = {
    selection: Haptics.selectionAsync,
    success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
    warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

export function createCoreAdapters(): CoreAdapters {
    return {
        apiUrl: API_URL,
        fetch,
        MapView: MapboxView,
        location: locationAdapter,
        network: observeNetwork(API_URL),
        deviceLanguageTags: getLocales().map(({ languageTag }) => languageTag),
        getTime: Date.now,
        createUuid: randomUUID,
        playHaptic: (effect) => void HAPTICS[effect]().catch(console.warn),
        copyText: async (text) => {
            await Clipboard.setStringAsync(text);
        },
        // expo-sharing takes only files, and Android ignores the `url` field.
        shareText: (message) => Share.share({ message }).then(() => 'shared'),
        shareFile: async ({ name, mimeType, text }) => {
            const file = new File(Paths.cache, name);
            file.create({ overwrite: true });
            file.write(text);
            await Sharing.shareAsync(file.uri, { mimeType });
        },
        openUrl: async (url) => {
            await Linking.openURL(url);
        },
        openSettings: Linking.openSettings,
    };
}
