import { type ApiClient, readData } from '../../api/client';
import { decodeTile, type MarkerTile, type TileReference } from '../../domain/markers/tile';
import type { MarkerTileCache, StoredTile } from '../../storage/markerTiles';
import { createObservable, type Observable } from '../observable';

// A request's timeout starts when it is made, so more would expire while queued on a slow link.
const MAX_CONCURRENT_DOWNLOADS = 6;

interface TileStore {
    tiles: Observable<readonly MarkerTile[]>;
    restoreTiles: () => Promise<void>;
    /** Keeps the tiles that arrived when another fails or `signal` aborts. */
    downloadTiles: (references: TileReference[], signal?: AbortSignal) => Promise<void>;
    /** Drops the tiles that no longer exist, and from now on ignores responses for other hashes. */
    setCurrentReferences: (references: TileReference[]) => Promise<void>;
}

interface Download {
    stored: StoredTile;
    decoded: MarkerTile;
}

export function hasTileAt(tiles: readonly TileReference[], { x, y }: TileReference): boolean {
    return tiles.some((tile) => tile.x === x && tile.y === y);
}

function hasHash(tiles: readonly TileReference[], { hash }: TileReference): boolean {
    return tiles.some((tile) => tile.hash === hash);
}

/** The decoded tiles in memory, backed by `cache`. */
export function createTileStore(api: ApiClient, cache: MarkerTileCache | null): TileStore {
    const tiles = createObservable<readonly MarkerTile[]>([]);
    const unwrittenTiles: StoredTile[] = [];
    let currentReferences: TileReference[] | null = null;

    function addTiles(newTiles: MarkerTile[]): void {
        const otherTiles = tiles.getValue().filter((tile) => !hasTileAt(newTiles, tile));
        tiles.setValue([...otherTiles, ...newTiles]);
    }

    async function downloadTile(reference: TileReference, signal?: AbortSignal): Promise<Download> {
        const buffer = await readData(
            api.GET('/markers/tiles/{hash}', {
                params: { path: { hash: reference.hash } },
                parseAs: 'arrayBuffer',
                signal,
            }),
        );
        const bytes = new Uint8Array(buffer);
        return { stored: { ...reference, bytes }, decoded: decodeTile(reference, bytes) };
    }

    async function acceptDownloads(downloads: Download[]): Promise<void> {
        const accepted = downloads.filter(
            ({ stored }) => !currentReferences || hasHash(currentReferences, stored),
        );
        if (accepted.length > 0) {
            addTiles(accepted.map(({ decoded }) => decoded));
            unwrittenTiles.push(...accepted.map(({ stored }) => stored));
        }
        await writeTiles();
    }

    // A full disk must not keep the markers off the map, so a failed write waits for the next load.
    async function writeTiles(): Promise<void> {
        const batch = unwrittenTiles.splice(0).filter((tile) => hasHash(tiles.getValue(), tile));
        if (cache && batch.length > 0) {
            await cache.writeTiles(batch).catch((error: unknown) => {
                console.warn(error);
                unwrittenTiles.push(...batch);
            });
        }
    }

    async function downloadTiles(references: TileReference[], signal?: AbortSignal): Promise<void> {
        const queue = references.filter((reference) => !hasHash(tiles.getValue(), reference));
        const downloads: Download[] = [];
        const drainQueue = async (): Promise<void> => {
            for (let next = queue.shift(); next; next = queue.shift()) {
                downloads.push(await downloadTile(next, signal));
            }
        };
        const outcomes = await Promise.allSettled(
            Array.from({ length: MAX_CONCURRENT_DOWNLOADS }, drainQueue),
        );
        // One update for the batch: clusters would otherwise regroup as each tile arrives.
        await acceptDownloads(downloads);
        const failure = outcomes.find((outcome) => outcome.status === 'rejected');
        if (failure) {
            throw failure.reason;
        }
    }

    return {
        tiles,
        downloadTiles,
        restoreTiles: async () => {
            const storedTiles = (await cache?.readTiles()) ?? [];
            addTiles(storedTiles.map((stored) => decodeTile(stored, stored.bytes)));
        },
        setCurrentReferences: async (references) => {
            currentReferences = references;
            const removedTiles = tiles.getValue().filter((tile) => !hasTileAt(references, tile));
            if (removedTiles.length > 0) {
                tiles.setValue(tiles.getValue().filter((tile) => hasTileAt(references, tile)));
            }
            for (const tile of removedTiles) {
                await cache?.deleteTile(tile).catch(console.warn);
            }
        },
    };
}
