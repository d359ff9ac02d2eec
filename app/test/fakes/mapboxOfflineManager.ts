import type {
    MapboxOfflineManager,
    MapboxPack,
    PackStatus,
} from '../../src/native/mapboxTilePacks';
import type { MutableObservable } from '../../src/services/observable';
import { createFakeOfflineModule, type TileRegions } from './mapboxOfflineModule';

type Listeners = Parameters<MapboxOfflineManager['subscribe']>;

/** `offlineManager` over the fake native module, for where @rnmapbox/maps cannot be loaded. */
export function createFakeOfflineManager(regions?: MutableObservable<TileRegions>) {
    const listeners = new Map<string, { onProgress: Listeners[1]; onError: Listeners[2] }>();
    const { nativeModule, ...controls } = createFakeOfflineModule({
        platform: 'android',
        regions,
        emitEvent: (eventName, event) => {
            const payload = event as typeof event & PackStatus & { message: string };
            const packListeners = listeners.get(payload.name);
            if (eventName === 'Error') {
                packListeners?.onError(null, payload);
                return;
            }
            packListeners?.onProgress(null, payload);
            if (payload.state === 'complete') {
                listeners.delete(payload.name);
            }
        },
    });

    const getPacks = async (): Promise<MapboxPack[]> =>
        Object.keys(controls.regions.getValue()).map((name) => ({
            name,
            status: () => nativeModule.getPackStatus(name),
            resume: () => nativeModule.resumePackDownload(name),
            pause: () => nativeModule.pausePackDownload(name),
        }));

    const manager: MapboxOfflineManager = {
        getPacks,
        getPack: async (name) => (await getPacks()).find((pack) => pack.name === name),
        createPack: async (options, onProgress, onError) => {
            if (options.name in controls.regions.getValue()) {
                throw new Error(`Offline pack with name ${options.name} already exists.`);
            }
            const features = options.bounds.map((coordinates) => ({ geometry: { coordinates } }));
            await nativeModule.createPack({ ...options, bounds: JSON.stringify({ features }) });
            listeners.set(options.name, { onProgress, onError });
        },
        deletePack: nativeModule.deletePack,
        subscribe: async (name, onProgress, onError) =>
            void listeners.set(name, { onProgress, onError }),
        unsubscribe: (name) => void listeners.delete(name),
    };
    return { manager, ...controls };
}
