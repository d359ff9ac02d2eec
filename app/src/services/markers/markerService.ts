import { z } from 'zod';

import { readData } from '../../api/client';
import { ApiError } from '../../api/errors';
import type { Schemas } from '../../api/types';
import { ROUTE_TYPES } from '../../domain/categories';
import { EMPTY_FILTERS } from '../../domain/filters';
import type { Bounds } from '../../domain/geometry';
import { countMatches, findMatches } from '../../domain/markers/selection';
import {
    getTileBox,
    type Marker,
    type MarkerTile,
    type TileReference,
} from '../../domain/markers/tile';
import { overlapsBox, toWorldBox } from '../../domain/markers/worldUnits';
import { readJson, writeJson } from '../../storage/keyValues';
import type { MarkerTileCache } from '../../storage/markerTiles';
import type { CoreServices } from '../coreServices';
import { createObservable, type Observable } from '../observable';
import { createTileStore } from './tileStore';

export type Dataset = Schemas['Dataset'];

const ONLY_ROUTES = { ...EMPTY_FILTERS, routeTypes: [...ROUTE_TYPES] };
const DATASET_KEY = 'dataset';
const datasetSchema: z.ZodType<Dataset> = z.object({
    version: z.string(),
    isSample: z.boolean(),
    providers: z.array(
        z.object({
            name: z.string(),
            source: z.enum(['registry', 'parks', 'municipality', 'owner']),
            credit: z.string().nullable(),
            importedAt: z.string(),
        }),
    ),
    tiles: z.array(z.object({ x: z.number(), y: z.number(), hash: z.string() })),
});

export interface MarkerService {
    /** The last dataset received, also from an earlier launch. Null before the first. */
    dataset: Observable<Dataset | null>;
    /** Every tile on the device. An outdated one stays until its successor has arrived. */
    tiles: Observable<readonly MarkerTile[]>;
    refreshDataset(signal?: AbortSignal): Promise<Dataset>;
    /** Downloads and stores the tiles of `bounds` that are missing or outdated. */
    loadTiles(bounds: Bounds, signal?: AbortSignal): Promise<void>;
    /** Reads the tiles on the device, with no request. */
    countMarkers(bounds: Bounds): Promise<{ placeCount: number; routeCount: number }>;
    /** Reads the tiles on the device, with no request. */
    findMarkers(bounds: Bounds): Promise<Marker[]>;
}

export function findTileReferences(dataset: Dataset, bounds: Bounds): TileReference[] {
    const box = toWorldBox(bounds);
    return dataset.tiles.filter((tile) => overlapsBox(getTileBox(tile), box));
}

/** `cache` is null in a browser, whose HTTP cache keeps the immutable tiles. */
export function createMarkerService(
    { api, keyValues }: Pick<CoreServices, 'api' | 'keyValues'>,
    cache: MarkerTileCache | null,
): MarkerService {
    const dataset = createObservable<Dataset | null>(null);
    const tileStore = createTileStore(api, cache);
    let restoration: Promise<void> | undefined;
    let requestCount = 0;
    let appliedRequestNumber = 0;

    // Lazy, so that the background location task does not decode the tiles.
    function restoreCache(): Promise<void> {
        restoration ??= readJson(keyValues, DATASET_KEY, datasetSchema)
            // The dataset comes last: once it is set, a tile that is absent counts as missing.
            .then((stored) => tileStore.restoreTiles().finally(() => dataset.setValue(stored)))
            .catch(console.warn);
        return restoration;
    }

    function restoreOnSubscribe<Value>({
        getValue,
        subscribe,
    }: Observable<Value>): Observable<Value> {
        return {
            getValue,
            subscribe: (listener) => {
                void restoreCache();
                return subscribe(listener);
            },
        };
    }

    async function refreshDataset(signal?: AbortSignal): Promise<Dataset> {
        await restoreCache();
        const requestNumber = ++requestCount;
        const received = await readData(api.GET('/dataset', { signal }));
        const isChanged = JSON.stringify(received) !== JSON.stringify(dataset.getValue());
        if (requestNumber > appliedRequestNumber) {
            appliedRequestNumber = requestNumber;
            if (isChanged) {
                dataset.setValue(received);
                await tileStore.setCurrentReferences(received.tiles);
                await writeJson(keyValues, DATASET_KEY, received).catch(console.warn);
            }
        }
        return dataset.getValue() ?? received;
    }

    async function loadTiles(bounds: Bounds, signal?: AbortSignal): Promise<void> {
        const downloadTiles = (source: Dataset): Promise<void> =>
            tileStore.downloadTiles(findTileReferences(source, bounds), signal);
        await restoreCache();
        try {
            await downloadTiles(dataset.getValue() ?? (await refreshDataset(signal)));
        } catch (error) {
            // The server keeps only its current tiles, so 404 means that the dataset has changed.
            if (!(error instanceof ApiError && error.status === 404)) {
                throw error;
            }
            await downloadTiles(await refreshDataset(signal));
        }
    }

    async function readTiles(): Promise<readonly MarkerTile[]> {
        await restoreCache();
        return tileStore.tiles.getValue();
    }

    return {
        dataset: restoreOnSubscribe(dataset),
        tiles: restoreOnSubscribe(tileStore.tiles),
        refreshDataset,
        loadTiles,
        countMarkers: async (bounds) => {
            const [tiles, box] = [await readTiles(), toWorldBox(bounds)];
            const routeCount = countMatches(tiles, ONLY_ROUTES, box);
            return { placeCount: countMatches(tiles, EMPTY_FILTERS, box) - routeCount, routeCount };
        },
        findMarkers: async (bounds) =>
            findMatches(await readTiles(), EMPTY_FILTERS, toWorldBox(bounds)),
    };
}
