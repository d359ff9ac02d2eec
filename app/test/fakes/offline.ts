import { createMapboxTilePacks } from '../../src/native/mapboxTilePacks';
import { createObservable, type MutableObservable } from '../../src/services/observable';
import { createFakeOfflineManager } from './mapboxOfflineManager';
import type { TileRegions } from './mapboxOfflineModule';

/** The real Mapbox adapter over a fake manager. Pass the earlier `regions` for a restart. */
export function createFakeOfflineAdapters(regions?: MutableObservable<TileRegions>) {
    const mapbox = createFakeOfflineManager(regions);
    const freeDiskBytes = createObservable(32e9);
    const isScreenKeptAwake = createObservable(false);
    return {
        isScreenKeptAwake,
        setScreenKeptAwake: isScreenKeptAwake.setValue,
        mapbox,
        freeDiskBytes,
        getFreeDiskBytes: freeDiskBytes.getValue,
        tilePacks: createMapboxTilePacks({
            manager: mapbox.manager,
            styleUrl: 'mapbox://styles/mapbox/outdoors-v12',
            initialize: async () => undefined,
        }),
    };
}
