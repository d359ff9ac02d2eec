import { type Bounds, containsPosition, FINLAND_BOUNDS } from '../geometry';
import { needsTiles, type OfflineArea } from './area';
import {
    countDetailCells,
    estimateNewTileBytes,
    estimateTileBytes,
    MAX_DETAIL_CELL_COUNT,
} from './tileCells';

export const MAX_AREA_COUNT = 10;
export const MAX_AREA_BYTES = 2e9;
/** Downloads leave this much free, so that the phone and the app's database keep working. */
export const RESERVED_DISK_BYTES = 200e6;
const LARGE_DOWNLOAD_BYTES = 50e6;

export type SizeLimit = 'outside_finland' | 'area_too_large' | 'pack_budget' | 'disk_space';

export interface DownloadEstimate {
    /** What remains to be downloaded, without the tiles that the phone already has. */
    downloadBytes: number;
    exceededLimit: SizeLimit | null;
}

export function needsMeteredConsent(downloadBytes: number, isMetered: boolean): boolean {
    return isMetered && downloadBytes >= LARGE_DOWNLOAD_BYTES;
}

export function containsBounds(outer: Bounds, [west, south, east, north]: Bounds): boolean {
    return (
        containsPosition(outer, { lat: south, lon: west }) &&
        containsPosition(outer, { lat: north, lon: east })
    );
}

/** Returns the bounds of the areas that hold a pack on this phone or are downloading one. */
function getPackBounds(areas: readonly OfflineArea[]): Bounds[] {
    return areas.filter(({ tiles, download }) => tiles ?? download).map(({ bounds }) => bounds);
}

/** Returns how many bytes the unfinished downloads of `areas` have yet to store. */
function getPendingBytes(areas: readonly OfflineArea[]): number {
    const storedBounds = areas.filter(({ tiles }) => tiles).map(({ bounds }) => bounds);
    return estimateTileBytes(getPackBounds(areas)) - estimateTileBytes(storedBounds);
}

function findExceededLimit(
    bounds: Bounds,
    otherAreas: readonly OfflineArea[],
    remainingDiskBytes: number,
): SizeLimit | null {
    if (estimateTileBytes([bounds]) > MAX_AREA_BYTES) {
        return 'area_too_large';
    }
    if (!containsBounds(FINLAND_BOUNDS, bounds)) {
        return 'outside_finland';
    }
    if (countDetailCells([...getPackBounds(otherAreas), bounds]) > MAX_DETAIL_CELL_COUNT) {
        return 'pack_budget';
    }
    return remainingDiskBytes < RESERVED_DISK_BYTES ? 'disk_space' : null;
}

export function estimateNewArea(
    bounds: Bounds,
    areas: readonly OfflineArea[],
    freeDiskBytes: number,
): DownloadEstimate {
    const downloadBytes = estimateNewTileBytes(bounds, getPackBounds(areas));
    const remainingDiskBytes = freeDiskBytes - getPendingBytes(areas) - downloadBytes;
    return { downloadBytes, exceededLimit: findExceededLimit(bounds, areas, remainingDiskBytes) };
}

/** Estimates what downloading, resuming or updating `area`, one of `areas`, would fetch. */
export function estimateAreaDownload(
    area: OfflineArea,
    areas: readonly OfflineArea[],
    freeDiskBytes: number,
    time: number,
): DownloadEstimate {
    if (!needsTiles(area, time)) {
        return { downloadBytes: 0, exceededLimit: null };
    }
    const otherAreas = areas.filter(({ id }) => id !== area.id);
    const storedBounds = otherAreas.filter(({ tiles }) => tiles).map(({ bounds }) => bounds);
    // An update replaces expired tiles, so it cannot count on those of other areas.
    const downloadBytes = Math.min(
        area.tiles ? area.sizeBytes : estimateNewTileBytes(area.bounds, storedBounds),
        area.sizeBytes * (1 - (area.download?.progress ?? 0)),
    );
    return {
        downloadBytes,
        exceededLimit: findExceededLimit(area.bounds, otherAreas, freeDiskBytes - downloadBytes),
    };
}
