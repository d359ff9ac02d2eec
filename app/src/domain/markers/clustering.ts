/** Turns tiles, filters and a region of the map into the markers and clusters to draw. */

import { MAP_CATEGORIES, type MapCategory } from '../categories';
import type { Filters } from '../filters';
import { buildGrid, type Cell, type Grid } from './grid';
import { DEPENDENCY_RADIUS, mergeCells } from './merging';
import { countMatches, findMatches } from './selection';
import type { Marker, MarkerTile } from './tile';
import {
    containsPoint,
    expandBox,
    getUnitsPerPoint,
    snapBox,
    toWorldPoint,
    type WorldBox,
    type WorldPoint,
} from './worldUnits';

export const MIN_INDIVIDUAL_ZOOM = 13;
export const MAX_INDIVIDUAL_MARKERS = 500;
/** The least distance between two clusters. It exceeds the diameter of the largest. */
export const CLUSTER_SPACING_PT = 56;
export const ZOOM_STEP = 0.5;

/** One marker, or a cluster when `count` is over 1. */
export interface MarkerGroup extends WorldPoint {
    count: number;
    /** In the order of `MAP_CATEGORIES`. */
    categoryCounts: number[];
    /** The members are the matching markers in these boxes. */
    boxes: WorldBox[];
    /** Null for a cluster. */
    marker: Marker | null;
}

/** What is clustered for a viewport. It stays the same during a small pan or zoom. */
export interface Region extends WorldBox {
    zoom: number;
}

function getCellSize(zoom: number): number {
    return Math.ceil(CLUSTER_SPACING_PT * getUnitsPerPoint(zoom));
}

export function getRegion(viewBox: WorldBox, viewZoom: number): Region {
    const zoom = Math.floor(viewZoom / ZOOM_STEP) * ZOOM_STEP;
    const cellSize = getCellSize(zoom);
    return { ...snapBox(expandBox(viewBox, cellSize), 2 * cellSize), zoom };
}

/** Returns the area whose markers affect the clusters of `region`. */
export function getDependencyBox(region: Region): WorldBox {
    const cellSize = getCellSize(region.zoom);
    const { columnCount, rowCount } = DEPENDENCY_RADIUS;
    return expandBox(region, columnCount * cellSize, rowCount * cellSize);
}

function countCategories(categories: MapCategory[]): number[] {
    const counts = new Array<number>(MAP_CATEGORIES.length).fill(0);
    categories.forEach((category) => counts[MAP_CATEGORIES.indexOf(category)]++);
    return counts;
}

/** Markers at one coordinate would hide each other, so they form a cluster at every zoom. */
function groupByCoordinate(markers: Marker[]): MarkerGroup[] {
    const markersByCoordinate = new Map<string, Marker[]>();
    for (const marker of markers) {
        const key = `${marker.lat},${marker.lon}`;
        markersByCoordinate.set(key, [...(markersByCoordinate.get(key) ?? []), marker]);
    }
    return Array.from(markersByCoordinate.values(), (members) => {
        const { x, y } = toWorldPoint(members[0]);
        return {
            x,
            y,
            count: members.length,
            categoryCounts: countCategories(members.map(({ category }) => category)),
            boxes: [{ left: x, top: y, right: x + 1, bottom: y + 1 }],
            marker: members.length === 1 ? members[0] : null,
        };
    });
}

function buildCluster(grid: Grid, cells: Cell[], cellSize: number): MarkerGroup {
    const center = cells[0];
    const count = sumCounts(cells);
    return {
        x: center.x,
        y: center.y,
        count,
        categoryCounts: grid.countCategories(cells),
        boxes: cells.map(({ column, row }) => ({
            left: column * cellSize,
            top: row * cellSize,
            right: (column + 1) * cellSize,
            bottom: (row + 1) * cellSize,
        })),
        marker: count === 1 ? grid.readFirstMarker(center) : null,
    };
}

function buildClusters(
    tiles: readonly MarkerTile[],
    filters: Filters,
    region: Region,
): MarkerGroup[] {
    const cellSize = getCellSize(region.zoom);
    const grid = buildGrid(tiles, filters, getDependencyBox(region), cellSize);
    const groups = mergeCells(grid)
        .filter((cells) => containsPoint(region, cells[0]))
        .map((cells) => buildCluster(grid, cells, cellSize));
    // Only a very large window has room for this many.
    return groups.filter(({ marker }) => marker).length > MAX_INDIVIDUAL_MARKERS
        ? buildClusters(tiles, filters, { ...region, zoom: region.zoom - ZOOM_STEP })
        : groups;
}

/** Returns the groups positioned in `region`. Each matching marker belongs to exactly one group. */
export function clusterMarkers(
    tiles: readonly MarkerTile[],
    filters: Filters,
    region: Region,
): MarkerGroup[] {
    const isIndividual =
        region.zoom >= MIN_INDIVIDUAL_ZOOM &&
        countMatches(tiles, filters, region) <= MAX_INDIVIDUAL_MARKERS;
    return isIndividual
        ? groupByCoordinate(findMatches(tiles, filters, region))
        : buildClusters(tiles, filters, region);
}

export function sumCounts(groups: readonly { count: number }[]): number {
    return groups.reduce((sum, { count }) => sum + count, 0);
}
