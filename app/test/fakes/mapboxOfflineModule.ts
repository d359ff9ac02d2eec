/**
 * The native side of @rnmapbox/maps 10.3.5's offline manager, as its Kotlin and Swift sources
 * behave rather than as its TypeScript types describe it.
 */

import type { Bounds } from '../../src/domain/geometry';
import { countDetailCells, estimateTileBytes } from '../../src/domain/offline/tileCells';
import { createObservable, type MutableObservable } from '../../src/services/observable';

const MAX_PACK_COUNT = 750;
const RESOURCE_COUNT = 100;

/** A region in the tile store. It outlives the process. */
export interface TileRegion {
    bounds: Bounds;
    completedCount: number;
    /** 0 until the first response tells it. */
    requiredCount: number;
}

export type TileRegions = Record<string, TileRegion>;
export type OfflineEventName = 'Progress' | 'Error';

export interface NativePackOptions {
    name: string;
    /** A GeoJSON feature collection of the north-east and south-west corners. */
    bounds: string;
    minZoom?: number;
    maxZoom?: number;
}

interface ModuleOptions {
    platform: string;
    emitEvent: (eventName: OfflineEventName, payload: { name: string }) => void;
    regions?: MutableObservable<TileRegions>;
}

function parseBounds(json: string): Bounds {
    const [northEast, southWest] = JSON.parse(json).features;
    const [[east, north], [west, south]] = [northEast, southWest].map(
        ({ geometry }) => geometry.coordinates,
    );
    return [west, south, east, north];
}

export function createFakeOfflineModule({
    platform,
    emitEvent,
    regions = createObservable<TileRegions>({}),
}: ModuleOptions) {
    const runningLoads = new Set<string>();
    const cancelHandles = new Set<string>();

    const describePack = (name: string) => ({ metadata: JSON.stringify({ name }) });
    const saveRegion = (name: string, region: TileRegion) =>
        regions.setValue({ ...regions.getValue(), [name]: region });

    function getRegion(name: string) {
        const region = regions.getValue()[name];
        if (!region) {
            throw new Error(`Pack: ${name} not found`);
        }
        return region;
    }

    function getStatus(name: string, incompleteState: string) {
        const { bounds, completedCount, requiredCount } = getRegion(name);
        const size = (estimateTileBytes([bounds]) * completedCount) / RESOURCE_COUNT;
        return {
            name,
            state: completedCount === requiredCount ? 'complete' : incompleteState,
            percentage: (100 * completedCount) / requiredCount,
            completedResourceCount: completedCount,
            requiredResourceCount: requiredCount,
            completedResourceSize: platform === 'android' ? size | 0 : size,
            erroredResourceCount: 0,
        };
    }

    function emitError(name: string, message: string) {
        const payload = { name, message };
        emitEvent('Error', payload);
    }

    function failLoad(name: string, message: string) {
        if (runningLoads.delete(name)) {
            emitError(name, message);
        }
    }

    function startLoad(name: string) {
        if (platform === 'ios' && runningLoads.has(name)) {
            // When the replaced load has ended, it clears the handle, which is by then the new one.
            queueMicrotask(() => cancelHandles.delete(name));
        }
        failLoad(name, 'Canceled');
        const { completedCount } = getRegion(name);
        // A load with nothing to fetch ends without any event.
        if (completedCount < RESOURCE_COUNT) {
            runningLoads.add(name);
        }
        cancelHandles.add(name);
    }

    /** Moves every running load on by `percent`. Without a call, loads stay silent. */
    function advanceLoads(percent: number) {
        for (const name of [...runningLoads]) {
            const allBounds = Object.values(regions.getValue()).map(({ bounds }) => bounds);
            if (2 * countDetailCells(allBounds) > MAX_PACK_COUNT) {
                failLoad(name, 'Tile count exceeded');
                continue;
            }
            const region = getRegion(name);
            const completedCount = Math.min(RESOURCE_COUNT, region.completedCount + percent);
            saveRegion(name, { ...region, completedCount, requiredCount: RESOURCE_COUNT });
            if (completedCount === RESOURCE_COUNT) {
                runningLoads.delete(name);
            }
            emitEvent('Progress', getStatus(name, 'active'));
        }
    }

    const nativeModule = {
        createPack: async ({ name, bounds, minZoom, maxZoom }: NativePackOptions) => {
            if (minZoom === undefined || maxZoom === undefined) {
                throw new Error('iOS crashes without minZoom and maxZoom');
            }
            saveRegion(name, { bounds: parseBounds(bounds), completedCount: 0, requiredCount: 0 });
            startLoad(name);
            return describePack(name);
        },
        getPacks: async () => Object.keys(regions.getValue()).map(describePack),
        getPackStatus: async (name: string) => {
            cancelHandles.delete(name);
            return getStatus(name, platform === 'android' ? 'unkown' : 'unknown');
        },
        resumePackDownload: async (name: string) => startLoad(name),
        pausePackDownload: async (name: string) => {
            if (cancelHandles.delete(name)) {
                failLoad(name, 'Canceled');
            } else if (platform === 'android') {
                throw new Error(`Offline pack: ${name} already cancelled`);
            }
        },
        deletePack: async (name: string) => {
            const { [name]: _deletedRegion, ...otherRegions } = regions.getValue();
            regions.setValue(otherRegions);
        },
    };

    return {
        nativeModule,
        regions,
        runningLoads,
        advanceLoads,
        emitError,
        failLoads: (message: string) =>
            [...runningLoads].forEach((name) => failLoad(name, message)),
    };
}
