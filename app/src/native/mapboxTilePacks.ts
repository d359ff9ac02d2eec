import { PACK_MAX_ZOOM, PACK_MIN_ZOOM } from '../domain/offline/tileCells';
import {
    type PackRequest,
    StalledDownloadError,
    type TilePacks,
} from '../services/offline/tilePacks';

const POLL_INTERVAL_MS = 5000;
// Three minutes: an overview pack is about 90 MB, and progress may come only after each pack.
// Polls are counted, not time, so a suspended app does not wake up to a false stall.
const MAX_SILENT_POLL_COUNT = 36;
// iOS reports the tiles complete while its separate style download can still fail.
const STYLE_ERROR_WAIT_MS = 1500;

/** What the native module sends. The package's own type has a numeric `state`, which is wrong. */
export interface PackStatus {
    state: unknown;
    completedResourceCount: number;
    requiredResourceCount: number;
    completedResourceSize: number;
}

export interface MapboxPack {
    name: string;
    status(): Promise<PackStatus>;
    resume(): Promise<void>;
    pause(): Promise<void>;
}

type ProgressListener = (pack: unknown, status: PackStatus) => void;
type ErrorListener = (pack: unknown, error: { message: string }) => void;

interface PackOptions {
    name: string;
    styleURL: string;
    bounds: [northEast: number[], southWest: number[]];
    minZoom: number;
    maxZoom: number;
}

/** The subset of @rnmapbox/maps' `offlineManager` that the app uses. */
export interface MapboxOfflineManager {
    createPack(
        options: PackOptions,
        onProgress: ProgressListener,
        onError: ErrorListener,
    ): Promise<void>;
    getPacks(): Promise<MapboxPack[]>;
    getPack(name: string): Promise<MapboxPack | undefined>;
    deletePack(name: string): Promise<void>;
    subscribe(name: string, onProgress: ProgressListener, onError: ErrorListener): Promise<void>;
    unsubscribe(name: string): void;
}

interface MapboxConnection {
    manager: MapboxOfflineManager;
    styleUrl: string;
    initialize: () => Promise<void>;
}

/** A pack whose size is not known yet reads as complete, with 0 of 0 resources. */
function isComplete({ state, requiredResourceCount }: PackStatus): boolean {
    return state === 'complete' && requiredResourceCount > 0;
}

async function isPackComplete(pack: MapboxPack): Promise<boolean> {
    // The manager's cache keeps packs that the tile store has lost, and `status` rejects for those.
    return pack.status().then(isComplete, () => false);
}

/**
 * `status` discards the handle that `pause` needs, and `resume` restores it. The two calls go out
 * together, because iOS discards the new handle as soon as the replaced load has ended.
 */
async function stopLoad(pack: MapboxPack | undefined): Promise<void> {
    await Promise.all([pack?.resume(), pack?.pause()]);
}

interface LoadMonitor {
    onProgress: ProgressListener;
    onError: ErrorListener;
    /** Resolves to the pack's size in bytes. */
    outcome: Promise<number>;
    dispose(): void;
}

/** Follows one load through its events, and through `status` when the events stop. */
function monitorLoad(manager: MapboxOfflineManager, request: PackRequest): LoadMonitor {
    let resolve: (sizeBytes: number) => void;
    let reject: (error: unknown) => void;
    const outcome = new Promise<number>((...settlers) => ([resolve, reject] = settlers));
    let completedCount = 0;
    let silentPollCount = 0;
    let completionTimer: ReturnType<typeof setTimeout> | undefined;

    const onError: ErrorListener = (_pack, { message }) => reject(new Error(message));

    function handleStatus(status: PackStatus): void {
        if (status.completedResourceCount > completedCount) {
            completedCount = status.completedResourceCount;
            silentPollCount = 0;
            request.onProgress(completedCount / status.requiredResourceCount);
        }
        if (isComplete(status)) {
            // Android sends the size as a signed 32-bit integer.
            const sizeBytes = status.completedResourceSize >>> 0;
            completionTimer ??= setTimeout(() => resolve(sizeBytes), STYLE_ERROR_WAIT_MS);
        }
    }

    const onProgress: ProgressListener = (_pack, status) => {
        silentPollCount = 0;
        handleStatus(status);
        if (status.state === 'complete') {
            // The manager removes both listeners after it has called this one.
            queueMicrotask(() => void manager.subscribe(request.name, onProgress, onError));
        }
    };

    // Events before `createPack` resolves are dropped, and a load with nothing to fetch sends none.
    async function pollStatus(): Promise<void> {
        silentPollCount++;
        if (silentPollCount > MAX_SILENT_POLL_COUNT) {
            throw new StalledDownloadError(`Pack ${request.name} makes no progress`);
        }
        const pack = silentPollCount > 1 ? await manager.getPack(request.name) : undefined;
        if (pack) {
            handleStatus(await pack.status());
        }
    }

    const pollTimer = setInterval(() => void pollStatus().catch(reject), POLL_INTERVAL_MS);
    const onAbort = (): void => reject(new Error(`The download of ${request.name} was aborted`));
    request.signal.addEventListener('abort', onAbort);

    return {
        onProgress,
        onError,
        outcome,
        dispose: () => {
            clearInterval(pollTimer);
            clearTimeout(completionTimer);
            request.signal.removeEventListener('abort', onAbort);
            manager.unsubscribe(request.name);
        },
    };
}

export function createMapboxTilePacks({
    manager,
    styleUrl,
    initialize,
}: MapboxConnection): TilePacks {
    async function startLoad({ name, bounds }: PackRequest, monitor: LoadMonitor): Promise<void> {
        const pack = await manager.getPack(name);
        if (pack) {
            await manager.subscribe(name, monitor.onProgress, monitor.onError);
            await pack.resume();
            return;
        }
        const [west, south, east, north] = bounds;
        const options: PackOptions = {
            name,
            styleURL: styleUrl,
            bounds: [
                [east, north],
                [west, south],
            ],
            minZoom: PACK_MIN_ZOOM,
            maxZoom: PACK_MAX_ZOOM,
        };
        await manager.createPack(options, monitor.onProgress, monitor.onError);
    }

    return {
        listPacks: async () => {
            await initialize();
            const packs = await manager.getPacks();
            return Promise.all(
                packs.map(async (pack) => ({
                    name: pack.name,
                    isComplete: await isPackComplete(pack),
                })),
            );
        },
        downloadPack: async (request) => {
            await initialize();
            if (request.signal.aborted) {
                throw new Error(`The download of ${request.name} was aborted before it started`);
            }
            const monitor = monitorLoad(manager, request);
            const start = startLoad(request, monitor);
            try {
                const results = await Promise.all([monitor.outcome, start]).finally(
                    monitor.dispose,
                );
                return results[0];
            } catch (error) {
                // An abort can come before the load has started, which would leave it running.
                await Promise.allSettled([start]);
                manager.unsubscribe(request.name);
                await manager.getPack(request.name).then(stopLoad).catch(console.warn);
                throw error;
            }
        },
        deletePack: async (name) => {
            await initialize();
            // `deletePack` does not cancel a load. On Android `pause` rejects when none is running.
            await (await manager.getPack(name))?.pause().catch(() => undefined);
            await manager.deletePack(name);
        },
    };
}
