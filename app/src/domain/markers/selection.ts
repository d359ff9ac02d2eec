/** Applies filters to marker tiles. */

import type { MapCategory } from '../categories';
import { type Filters, getSelectedKinds } from '../filters';
import { getBoundsAround } from '../geometry';
import {
    getNoFlag,
    getTileBox,
    getYesFlag,
    type Marker,
    MARKER_KINDS,
    type MarkerColumns,
    type MarkerTile,
    readMarker,
} from './tile';
import {
    createDistanceMeasure,
    intersectBoxes,
    overlapsBox,
    toWorldBox,
    type WorldBox,
} from './worldUnits';

/** The markers of one kind in one tile that match: the first `count` entries of `indexes`. */
export type MatchVisitor = (
    columns: MarkerColumns,
    kind: number,
    indexes: Int32Array,
    count: number,
) => void;

// The bounds of a circle on the sphere are slightly wider than those of a flat one.
const NEAR_BOUNDS_FACTOR = 1.2;

/** Returns the index of the first value that is at least `minimum`. */
function findLowerBound(sortedValues: Int32Array, minimum: number): number {
    let low = 0;
    let high = sortedValues.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (sortedValues[middle] < minimum) {
            low = middle + 1;
        } else {
            high = middle;
        }
    }
    return low;
}

/** Calls `visit` for the markers in `box` that match `filters`, in batches. */
export function visitMatches(
    tiles: readonly MarkerTile[],
    filters: Filters,
    box: WorldBox,
    visit: MatchVisitor,
): void {
    const { placeCategories, routeTypes } = getSelectedKinds(filters);
    const { attributes, includeUnknown, near } = filters;
    const kinds = MARKER_KINDS.flatMap(({ category, routeType }, kind) =>
        (routeType ? routeTypes.includes(routeType) : placeCategories.includes(category))
            ? [kind]
            : [],
    );
    const getFlag = includeUnknown ? getNoFlag : getYesFlag;
    const mask = attributes.reduce((flags, attribute) => flags | getFlag(attribute), 0);
    const expectedFlags = includeUnknown ? 0 : mask;
    const area = near
        ? intersectBoxes(
              box,
              toWorldBox(getBoundsAround(near, near.radiusKm * 1000 * NEAR_BOUNDS_FACTOR)),
          )
        : box;
    const { left, right } = area;
    const measureDistanceM = near && createDistanceMeasure(near);
    const radiusM = (near?.radiusKm ?? 0) * 1000;

    let indexes = new Int32Array(0);
    for (const tile of tiles.filter((tile) => overlapsBox(getTileBox(tile), area))) {
        for (const kind of kinds) {
            const columns = tile.columnsByKind[kind];
            const { xs, ys, flags } = columns;
            const end = findLowerBound(ys, area.bottom);
            if (indexes.length < end) {
                indexes = new Int32Array(end);
            }
            let count = 0;
            for (let index = findLowerBound(ys, area.top); index < end; index++) {
                if ((flags[index] & mask) === expectedFlags) {
                    const x = xs[index];
                    if (
                        x >= left &&
                        x < right &&
                        (!measureDistanceM || measureDistanceM(x, ys[index]) <= radiusM)
                    ) {
                        indexes[count++] = index;
                    }
                }
            }
            if (count > 0) {
                visit(columns, kind, indexes, count);
            }
        }
    }
}

export function countMatches(
    tiles: readonly MarkerTile[],
    filters: Filters,
    box: WorldBox,
): number {
    let totalCount = 0;
    visitMatches(tiles, filters, box, (_columns, _kind, _indexes, count) => (totalCount += count));
    return totalCount;
}

/** Returns how many markers `filters` hides only because an attribute is not known. */
export function countUnknown(
    tiles: readonly MarkerTile[],
    filters: Filters,
    box: WorldBox,
): number {
    const countWith = (includeUnknown: boolean): number =>
        countMatches(tiles, { ...filters, includeUnknown }, box);
    return filters.attributes.length > 0 ? countWith(true) - countWith(false) : 0;
}

export function countByCategory(
    tiles: readonly MarkerTile[],
    filters: Filters,
    box: WorldBox,
): Map<MapCategory, number> {
    const counts = new Map<MapCategory, number>();
    visitMatches(tiles, filters, box, (_columns, kind, _indexes, count) => {
        const { category } = MARKER_KINDS[kind];
        counts.set(category, (counts.get(category) ?? 0) + count);
    });
    return counts;
}

export function findMatches(
    tiles: readonly MarkerTile[],
    filters: Filters,
    box: WorldBox,
): Marker[] {
    const markers: Marker[] = [];
    visitMatches(tiles, filters, box, (columns, kind, indexes, count) => {
        for (let match = 0; match < count; match++) {
            markers.push(readMarker(columns, kind, indexes[match]));
        }
    });
    return markers;
}
