import type { Database } from './database';

export type MarkerTileCache = object;

export function createMarkerTileCache(_database: Database): MarkerTileCache {
    return {};
}
