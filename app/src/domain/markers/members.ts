/** What the list and a tap need to know about the markers inside groups. */

import { MAP_CATEGORIES, type MapCategory } from '../categories';
import type { Filters } from '../filters';
import type { Position } from '../geometry';
import { CLUSTER_SPACING_PT, type MarkerGroup, ZOOM_STEP } from './clustering';
import { getSquaredDistance } from './grid';
import { type MatchVisitor, visitMatches } from './selection';
import { type Marker, type MarkerColumns, type MarkerTile, readMarker } from './tile';
import { createDistanceMeasure, getUnitsPerPoint, toPosition } from './worldUnits';

// A cluster spans at most three cells, which appear largest just below the next zoom step.
const SPLIT_EXTENT_PT = 3 * CLUSTER_SPACING_PT * 2 ** ZOOM_STEP;
const PREFERRED_MAX_SPLIT_ZOOM = 15;
const MAX_SPLIT_ZOOM = 17;
/** Markers closer than this cover each other. */
const OVERLAP_DISTANCE_PT = 16;
const RING_SEGMENT_COUNT = 4;

function visitMembers(
    tiles: readonly MarkerTile[],
    filters: Filters,
    groups: readonly MarkerGroup[],
    visit: MatchVisitor,
): void {
    groups.flatMap(({ boxes }) => boxes).forEach((box) => visitMatches(tiles, filters, box, visit));
}

interface Candidate {
    distanceM: number;
    columns: MarkerColumns;
    kind: number;
    index: number;
}

/** Returns the `limit` members of `groups` that are nearest to `origin`, nearest first. */
export function findNearestMembers(
    tiles: readonly MarkerTile[],
    filters: Filters,
    groups: readonly MarkerGroup[],
    origin: Position,
    limit: number,
): Marker[] {
    const measureDistanceM = createDistanceMeasure(origin);
    const candidates: Candidate[] = [];
    let maxDistanceM = Infinity;
    const keepNearest = (): void => {
        // Ties are ordered by id, so that a longer list starts with the shorter one.
        candidates.sort(
            (first, second) =>
                first.distanceM - second.distanceM ||
                first.kind - second.kind ||
                first.columns.ids[first.index] - second.columns.ids[second.index],
        );
        candidates.splice(limit);
        maxDistanceM = candidates[limit - 1]?.distanceM ?? Infinity;
    };
    visitMembers(tiles, filters, groups, (columns, kind, indexes, count) => {
        for (let match = 0; match < count; match++) {
            const index = indexes[match];
            const distanceM = measureDistanceM(columns.xs[index], columns.ys[index]);
            if (distanceM <= maxDistanceM) {
                candidates.push({ distanceM, columns, kind, index });
                if (candidates.length >= 2 * limit) {
                    keepNearest();
                }
            }
        }
    });
    keepNearest();
    return candidates.map(({ columns, kind, index }) => readMarker(columns, kind, index));
}

/** Returns the view in which `cluster` splits, or null when no zoom separates its members. */
export function findSplitView(
    tiles: readonly MarkerTile[],
    filters: Filters,
    cluster: MarkerGroup,
    currentZoom: number,
): { center: Position; zoom: number } | null {
    let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
    visitMembers(tiles, filters, [cluster], ({ xs, ys }, _kind, indexes, count) => {
        for (let match = 0; match < count; match++) {
            left = Math.min(left, xs[indexes[match]]);
            right = Math.max(right, xs[indexes[match]]);
        }
        top = Math.min(top, ys[indexes[0]]);
        bottom = Math.max(bottom, ys[indexes[count - 1]]);
    });
    const extent = Math.max(right - left, bottom - top);
    const getZoomFor = (extentPt: number): number =>
        Math.log2((extentPt * getUnitsPerPoint(0)) / extent);
    const zoom = Math.max(
        Math.min(getZoomFor(SPLIT_EXTENT_PT), PREFERRED_MAX_SPLIT_ZOOM),
        getZoomFor(2 * OVERLAP_DISTANCE_PT),
        currentZoom + 1,
    );
    return zoom <= MAX_SPLIT_ZOOM
        ? { center: toPosition((left + right) / 2, (top + bottom) / 2), zoom }
        : null;
}

/** Returns `group` and the groups that it covers on screen. */
export function findOverlappingGroups(
    groups: readonly MarkerGroup[],
    group: MarkerGroup,
    zoom: number,
): MarkerGroup[] {
    const distance = OVERLAP_DISTANCE_PT * getUnitsPerPoint(zoom);
    return groups.filter((other) => getSquaredDistance(group, other) < distance * distance);
}

/** Shares the quarters of a cluster's ring among its categories, by the Sainte-Laguë method. */
export function getRingCategories({ categoryCounts }: MarkerGroup): MapCategory[] {
    const quotients = categoryCounts.slice();
    const divisors = new Array<number>(quotients.length).fill(1);
    const indexes: number[] = [];
    for (let segment = 0; segment < RING_SEGMENT_COUNT; segment++) {
        const winner = quotients.indexOf(Math.max.apply(null, quotients));
        indexes.push(winner);
        divisors[winner] += 2;
        quotients[winner] = categoryCounts[winner] / divisors[winner];
    }
    return indexes.sort((first, second) => first - second).map((index) => MAP_CATEGORIES[index]);
}
