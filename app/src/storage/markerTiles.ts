import type { TileReference } from '../domain/markers/tile';
import type { Database } from './database';

export interface StoredTile extends TileReference {
    bytes: Uint8Array;
}

/** Holds one tile per x and y. Nothing is evicted: all of Finland takes under a megabyte. */
export interface MarkerTileCache {
    readTiles(): Promise<StoredTile[]>;
    writeTile(tile: StoredTile): Promise<void>;
    deleteTile(tile: TileReference): Promise<void>;
}

export function createMarkerTileCache(database: Database): MarkerTileCache {
    return {
        readTiles: () => database.selectAll('SELECT x, y, hash, bytes FROM marker_tiles'),
        writeTile: ({ x, y, hash, bytes }) =>
            database.run(
                'INSERT OR REPLACE INTO marker_tiles (x, y, hash, bytes) VALUES (?, ?, ?, ?)',
                [x, y, hash, bytes],
            ),
        deleteTile: ({ x, y }) =>
            database.run('DELETE FROM marker_tiles WHERE x = ? AND y = ?', [x, y]),
    };
}
