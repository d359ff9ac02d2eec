import { fromByteArray, toByteArray } from 'base64-js';

import type { TileReference } from '../domain/markers/tile';
import type { Database } from './database';

export interface StoredTile extends TileReference {
    bytes: Uint8Array;
}

/** Holds one tile per x and y. Nothing is evicted: all of Finland takes about a megabyte. */
export interface MarkerTileCache {
    readTiles(): Promise<StoredTile[]>;
    writeTiles(tiles: StoredTile[]): Promise<void>;
    deleteTile(tile: TileReference): Promise<void>;
}

// The bytes are stored as text, because expo-sqlite's web build corrupts the BLOBs it reads.
export function createMarkerTileCache(database: Database): MarkerTileCache {
    return {
        readTiles: async () => {
            const rows = await database.selectAll<TileReference & { base64: string }>(
                'SELECT x, y, hash, base64 FROM marker_tiles',
            );
            return rows.map(({ base64, ...tile }) => ({ ...tile, bytes: toByteArray(base64) }));
        },
        writeTiles: (tiles) =>
            database.runTransaction(async (transaction) => {
                for (const { x, y, hash, bytes } of tiles) {
                    await transaction.run(
                        'INSERT OR REPLACE INTO marker_tiles (x, y, hash, base64) VALUES (?, ?, ?, ?)',
                        [x, y, hash, fromByteArray(bytes)],
                    );
                }
            }),
        deleteTile: ({ x, y }) =>
            database.run('DELETE FROM marker_tiles WHERE x = ? AND y = ?', [x, y]),
    };
}
