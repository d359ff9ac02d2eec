import type { Bounds } from '../geometry';
import type { Thumbnail } from './thumbnail';
import { estimateTileBytes } from './tileCells';

export const MAX_AREA_NAME_LENGTH = 60;
const STALE_AFTER_MS = 30 * 24 * 60 * 60 * 1000;

export type FailureReason =
    | 'network'
    | 'stalled'
    | 'disk_full'
    | 'metered'
    | 'paused'
    | 'pack_missing'
    | 'signed_out'
    | 'unknown';

export interface AreaDownload {
    state: 'queued' | 'downloading' | 'failed';
    failureReason: FailureReason | null;
    /** The pack being downloaded. Null when only places and routes are refreshed. */
    packName: string | null;
    /** From 0 to 1. */
    progress: number;
    /** Whether the user has agreed to download it on mobile data. */
    isMeteredAllowed: boolean;
}

export interface AreaTiles {
    packName: string;
    /** Milliseconds since the epoch. */
    downloadedAt: number;
}

export interface AreaContent {
    datasetVersion: string;
    placeCount: number;
    routeCount: number;
    thumbnail: Thumbnail;
}

/** An area of the account, and what this phone holds of it. */
export interface OfflineArea {
    id: string;
    ownerId: string;
    name: string;
    bounds: Bounds;
    /** An estimate until the first download completes. */
    sizeBytes: number;
    /** The complete pack. It stays in use until a newer one is complete. */
    tiles: AreaTiles | null;
    content: AreaContent | null;
    download: AreaDownload | null;
}

export type AreaStatus = AreaDownload['state'] | 'ready' | 'stale' | 'not_on_phone';

/** A usable area opens offline, also while it is stale or an update has failed. */
export function isAreaUsable({ tiles, content }: OfflineArea): boolean {
    return tiles !== null && content !== null;
}

export function needsTiles({ tiles }: OfflineArea, time: number): boolean {
    return tiles === null || time - tiles.downloadedAt >= STALE_AFTER_MS;
}

/** `datasetVersion` is the server's, or null when it is not known. */
export function getAreaStatus(
    area: OfflineArea,
    time: number,
    datasetVersion: string | null,
): AreaStatus {
    if (area.download) {
        return area.download.state;
    }
    if (!isAreaUsable(area)) {
        return 'not_on_phone';
    }
    const isOutdated = datasetVersion !== null && area.content?.datasetVersion !== datasetVersion;
    return isOutdated || needsTiles(area, time) ? 'stale' : 'ready';
}

/** Each pack's size includes the tiles that it shares, so their sum is scaled down to count those once. */
export function getStoredBytes(areas: readonly OfflineArea[]): number {
    const storedAreas = areas.filter(({ tiles }) => tiles !== null);
    let totalBytes = 0;
    let separateEstimate = 0;
    for (const { sizeBytes, bounds } of storedAreas) {
        totalBytes += sizeBytes;
        separateEstimate += estimateTileBytes([bounds]);
    }
    const sharedEstimate = estimateTileBytes(storedAreas.map(({ bounds }) => bounds));
    return totalBytes === 0 ? 0 : Math.round((totalBytes * sharedEstimate) / separateEstimate);
}
