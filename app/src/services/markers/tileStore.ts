import { type ApiClient, readData } from '../../api/client';
import { decodeTile, type MarkerTile, type TileReference } from '../../domain/markers/tile';
import type { MarkerTileCache } from '../../storage/markerTiles';
import { createObservable, type Observable } from '../observable';

// A request's timeout starts when it is made, so more would expire while queued on a slow link.
const MAX_CONCURRENT_DOWNLOADS = 6;

interface TileStore {
    tiles: Observable<readonly MarkerTile[]>;
    restoreTiles: () => Promise<void>;
    /** Keeps the tiles that arrived when another fails or `signal` aborts. */
    downloadTiles: (references: TileReference[], signal?: AbortSignal) => Promise<void>;
    removeUnlistedTiles: (references: TileReference[]) => Promise<void>;
}

function hasSameCoordinates(first: TileReference, second: TileReference): boolean {
    return first.x === second.x && first.y === second.y;
}

/** The decoded tiles in memory, backed by `cache`. */
export function createTileStore(api: ApiClient, cache: MarkerTileCache | null): TileStore {
    const tiles = createObservable<readonly MarkerTile[]>([]);
    let listedReferences: TileReference[] | null = null;

    const isLoaded = ({ hash }: TileReference): boolean =>
        tiles.getValue().some((tile) => tile.hash === hash);
    const isOutdated = ({ hash }: TileReference): boolean =>
        listedReferences !== null && !listedReferences.some((listed) => listed.hash === hash);

    async function downloadTile(
        reference: TileReference,
        signal?: AbortSignal,
    ): Promise<MarkerTile> {
        const buffer = await readData(
            api.GET('/markers/tiles/{hash}', {
                params: { path: { hash: reference.hash } },
                parseAs: 'arrayBuffer',
                signal,
            }),
        );
        const bytes = new Uint8Array(buffer);
        const tile = decodeTile(reference, bytes);
        if (!isOutdated(reference)) {
            // A full disk must not keep the markers off the map.
            await cache?.writeTile({ ...reference, bytes }).catch(console.warn);
        }
        return tile;
    }

    async function downloadTiles(references: TileReference[], signal?: AbortSignal): Promise<void> {
        const queue = references.filter((reference) => !isLoaded(reference));
        const downloadedTiles: MarkerTile[] = [];
        const drainQueue = async (): Promise<void> => {
            for (let next = queue.shift(); next; next = queue.shift()) {
                downloadedTiles.push(await downloadTile(next, signal));
            }
        };
        const outcomes = await Promise.allSettled(
            Array.from({ length: MAX_CONCURRENT_DOWNLOADS }, drainQueue),
        );
        // One update for the batch: clusters would otherwise regroup as each tile arrives.
        addTiles(downloadedTiles.filter((tile) => !isOutdated(tile)));
        const failure = outcomes.find((outcome) => outcome.status === 'rejected');
        if (failure) {
            throw failure.reason;
        }
    }

    function addTiles(newTiles: MarkerTile[]): void {
        if (newTiles.length > 0) {
            const otherTiles = tiles
                .getValue()
                .filter((tile) => !newTiles.some((newTile) => hasSameCoordinates(tile, newTile)));
            tiles.setValue([...otherTiles, ...newTiles]);
        }
    }

    return {
        tiles,
        downloadTiles,
        restoreTiles: async () => {
            const storedTiles = (await cache?.readTiles()) ?? [];
            addTiles(storedTiles.map((stored) => decodeTile(stored, stored.bytes)));
        },
        removeUnlistedTiles: async (references) => {
            listedReferences = references;
            const isListed = (tile: TileReference): boolean =>
                references.some((reference) => hasSameCoordinates(tile, reference));
            const unlistedTiles = tiles.getValue().filter((tile) => !isListed(tile));
            if (unlistedTiles.length > 0) {
                tiles.setValue(tiles.getValue().filter(isListed));
            }
            for (const tile of unlistedTiles) {
                await cache?.deleteTile(tile);
            }
        },
    };
}
