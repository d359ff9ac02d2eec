/**
 * Mapbox downloads whole tile packs: zoom 6-10 for each zoom 6 cell that an area touches, and
 * zoom 11-14 for each zoom 11 cell. Areas share the packs of the cells that they have in common.
 */

import type { Bounds } from '../geometry';
import { projectLat, projectLon } from '../mercator';

export const PACK_MIN_ZOOM = 6;
/** Zoom 14 has the footpaths, and the map scales it up. Zoom 15 would start a far finer grid. */
export const PACK_MAX_ZOOM = 14;
/** Mapbox allows 750 packs on a phone. A cell takes two, and the overview cells take the rest. */
export const MAX_DETAIL_CELL_COUNT = 360;

const OVERVIEW_GRID = { zoom: PACK_MIN_ZOOM, cellBytes: 180e6 };
const DETAIL_GRID = { zoom: 11, cellBytes: 4e6 };

interface CellRange {
    minX: number;
    maxX: number;
    minY: number;
    maxY: number;
}

function getCellRange([west, south, east, north]: Bounds, zoom: number): CellRange {
    const toIndex = (worldCoordinate: number): number => Math.floor(worldCoordinate * 2 ** zoom);
    return {
        minX: toIndex(projectLon(west)),
        maxX: toIndex(projectLon(east)),
        minY: toIndex(projectLat(north)),
        maxY: toIndex(projectLat(south)),
    };
}

/** Counts the cells of `bounds` that none of `others` touches, without listing a large area. */
function countExclusiveCells(bounds: Bounds, others: readonly Bounds[], zoom: number): number {
    const { minX, maxX, minY, maxY } = getCellRange(bounds, zoom);
    const sharedCells = new Set<number>();
    for (const other of others.map((otherBounds) => getCellRange(otherBounds, zoom))) {
        for (let x = Math.max(minX, other.minX); x <= Math.min(maxX, other.maxX); x++) {
            for (let y = Math.max(minY, other.minY); y <= Math.min(maxY, other.maxY); y++) {
                sharedCells.add(x * 2 ** zoom + y);
            }
        }
    }
    return (maxX - minX + 1) * (maxY - minY + 1) - sharedCells.size;
}

function countUniqueCells(areas: readonly Bounds[], zoom: number): number {
    return areas.reduce(
        (count, bounds, index) => count + countExclusiveCells(bounds, areas.slice(0, index), zoom),
        0,
    );
}

export function countDetailCells(areas: readonly Bounds[]): number {
    return countUniqueCells(areas, DETAIL_GRID.zoom);
}

/** Returns the approximate size of the tiles of `areas`, with shared packs counted once. */
export function estimateTileBytes(areas: readonly Bounds[]): number {
    return (
        countUniqueCells(areas, OVERVIEW_GRID.zoom) * OVERVIEW_GRID.cellBytes +
        countDetailCells(areas) * DETAIL_GRID.cellBytes
    );
}

/** Returns the approximate size of the tiles of `bounds` that `storedAreas` do not hold. */
export function estimateNewTileBytes(bounds: Bounds, storedAreas: readonly Bounds[]): number {
    return estimateTileBytes([...storedAreas, bounds]) - estimateTileBytes(storedAreas);
}
