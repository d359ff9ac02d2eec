import { offlineManager } from '@rnmapbox/maps';
import { Paths } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { OfflineAdapters } from '../services/offline/offlineServices';
import { initializeMapbox, MAPBOX_STYLE_URL } from './mapbox';
import { createMapboxTilePacks } from './mapboxTilePacks';

export function createOfflineAdapters(): OfflineAdapters {
    return {
        tilePacks: createMapboxTilePacks({
            manager: offlineManager,
            styleUrl: MAPBOX_STYLE_URL,
            initialize: initializeMapbox,
        }),
        getFreeDiskBytes: () => Paths.availableDiskSpace,
        setScreenKeptAwake: (isKeptAwake) =>
            void (isKeptAwake ? activateKeepAwakeAsync() : deactivateKeepAwake()).catch(
                console.warn,
            ),
    };
}
