/** Sums markers into square cells that are fixed to the world, not to the viewport. */

import { MAP_CATEGORIES } from '../categories';
import type { Filters } from '../filters';
import { visitMatches } from './selection';
import { type Marker, MARKER_KINDS, type MarkerColumns, type MarkerTile, readMarker } from './tile';
import { snapBox, type WorldBox, type WorldPoint } from './worldUnits';

const CATEGORY_COUNT = MAP_CATEGORIES.length;
const CATEGORY_INDEXES = MARKER_KINDS.map(({ category }) => MAP_CATEGORIES.indexOf(category));

/** A cell that holds markers. `x` and `y` are their centroid. */
export interface Cell extends WorldPoint {
    /** Counted from the west and the north edge of the world. */
    column: number;
    row: number;
    count: number;
    /** The cell's position in its grid. */
    index: number;
    /** The cells whose centroids are less than one cell size away. */
    neighbours: Cell[];
}

export interface Grid {
    /** In rows from the north-west. */
    cells: Cell[];
    /** Including the empty cells. */
    cellCount: number;
    /** Returns a count per entry of `MAP_CATEGORIES`. */
    countCategories(cells: Cell[]): number[];
    readFirstMarker(cell: Cell): Marker;
}

interface CellSums {
    box: WorldBox;
    cellSize: number;
    columnCount: number;
    counts: Int32Array;
    xSums: Float64Array;
    ySums: Float64Array;
    /** `CATEGORY_COUNT` entries per cell. */
    categoryCounts: Int32Array;
    firstMarkers: [columns: MarkerColumns, kind: number, index: number][];
}

// The hot loop of the map. On Hermes, local variables are much faster than properties.
function addMarkers(
    sums: CellSums,
    columns: MarkerColumns,
    kind: number,
    indexes: Int32Array,
    count: number,
): void {
    const { cellSize, columnCount, counts, xSums, ySums, categoryCounts } = sums;
    const { left, top } = sums.box;
    const { xs, ys } = columns;
    const categoryIndex = CATEGORY_INDEXES[kind];
    const stride = CATEGORY_COUNT;
    for (let match = 0; match < count; match++) {
        const index = indexes[match];
        const x = xs[index];
        const y = ys[index];
        const cell = (((y - top) / cellSize) | 0) * columnCount + (((x - left) / cellSize) | 0);
        if (counts[cell]++ === 0) {
            sums.firstMarkers[cell] = [columns, kind, index];
        }
        xSums[cell] += x;
        ySums[cell] += y;
        categoryCounts[cell * stride + categoryIndex]++;
    }
}

export function getSquaredDistance(first: WorldPoint, second: WorldPoint): number {
    const xDistance = first.x - second.x;
    const yDistance = first.y - second.y;
    return xDistance * xDistance + yDistance * yDistance;
}

function collectCells({ box, cellSize, columnCount, counts, xSums, ySums }: CellSums): Cell[] {
    const cells: Cell[] = [];
    const cellsByIndex = new Array<Cell | undefined>(counts.length);
    const squaredCellSize = cellSize * cellSize;
    const linkIfClose = (cell: Cell, other: Cell | undefined): void => {
        if (other && getSquaredDistance(cell, other) < squaredCellSize) {
            cell.neighbours.push(other);
            other.neighbours.push(cell);
        }
    };
    for (let index = 0, cellCount = counts.length; index < cellCount; index++) {
        const count = counts[index];
        if (count > 0) {
            const cell = {
                x: xSums[index] / count,
                y: ySums[index] / count,
                column: box.left / cellSize + (index % columnCount),
                row: box.top / cellSize + ((index / columnCount) | 0),
                count,
                index,
                neighbours: [],
            };
            // An index that wraps to the other edge of the grid is too far away to be linked.
            if (index >= columnCount) {
                linkIfClose(cell, cellsByIndex[index - columnCount - 1]);
                linkIfClose(cell, cellsByIndex[index - columnCount]);
                linkIfClose(cell, cellsByIndex[index - columnCount + 1]);
            }
            linkIfClose(cell, cellsByIndex[index - 1]);
            cellsByIndex[index] = cell;
            cells.push(cell);
        }
    }
    return cells;
}

function countCategories({ categoryCounts }: CellSums, cells: Cell[]): number[] {
    const totals = new Array<number>(CATEGORY_COUNT).fill(0);
    cells.forEach(({ index }) => {
        for (let category = 0; category < CATEGORY_COUNT; category++) {
            totals[category] += categoryCounts[index * CATEGORY_COUNT + category];
        }
    });
    return totals;
}

/** Returns the cells that `area` touches. `cellSize` is a whole number of world units. */
export function buildGrid(
    tiles: readonly MarkerTile[],
    filters: Filters,
    area: WorldBox,
    cellSize: number,
): Grid {
    const box = snapBox(area, cellSize);
    const columnCount = (box.right - box.left) / cellSize;
    const cellCount = (columnCount * (box.bottom - box.top)) / cellSize;
    const sums: CellSums = {
        box,
        cellSize,
        columnCount,
        counts: new Int32Array(cellCount),
        xSums: new Float64Array(cellCount),
        ySums: new Float64Array(cellCount),
        categoryCounts: new Int32Array(cellCount * CATEGORY_COUNT),
        firstMarkers: new Array(cellCount),
    };
    visitMatches(tiles, filters, box, (columns, kind, indexes, count) =>
        addMarkers(sums, columns, kind, indexes, count),
    );
    return {
        cells: collectCells(sums),
        cellCount,
        countCategories: (cells) => countCategories(sums, cells),
        readFirstMarker: ({ index }) => readMarker(...sums.firstMarkers[index]),
    };
}
