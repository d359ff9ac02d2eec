import type { Category, PlaceSummary, RouteDetail } from '../../api/types';
import type { Bounds } from '../geometry';
import { projectLat, projectLon } from '../mercator';
import { getMainParts } from '../route/routeLine';

export const THUMBNAIL_SIDE = 100;
const MAX_LINE_COUNT = 10;
const MAX_LINE_POINT_COUNT = 40;
const MAX_POINT_COUNT = 16;

/** A sketch of an area's routes and places, in a square of `THUMBNAIL_SIDE` units. */
export interface Thumbnail {
    /** SVG `points` attributes. */
    lines: string[];
    points: { x: number; y: number; category: Category }[];
}

/** Returns at most `maxCount` evenly spaced items, with the first and the last. */
function sampleEvenly<Item>(items: readonly Item[], maxCount: number): readonly Item[] {
    if (items.length <= maxCount) {
        return items;
    }
    const step = (items.length - 1) / (maxCount - 1);
    return Array.from({ length: maxCount }, (_, index) => items[Math.round(index * step)]);
}

export function buildThumbnail(
    [west, south, east, north]: Bounds,
    places: readonly PlaceSummary[],
    routes: readonly RouteDetail[],
): Thumbnail {
    const [left, right] = [projectLon(west), projectLon(east)];
    const [top, bottom] = [projectLat(north), projectLat(south)];
    const scale = THUMBNAIL_SIDE / Math.max(right - left, bottom - top);
    const project = ([lon, lat]: number[]): number[] => [
        Math.round((projectLon(lon) - (left + right) / 2) * scale + THUMBNAIL_SIDE / 2),
        Math.round((projectLat(lat) - (top + bottom) / 2) * scale + THUMBNAIL_SIDE / 2),
    ];

    const lines = [...routes]
        .sort((first, second) => second.lengthM - first.lengthM)
        .flatMap(getMainParts)
        .slice(0, MAX_LINE_COUNT)
        .map((line) => sampleEvenly(line, MAX_LINE_POINT_COUNT).map(project).join(' '));
    const points = sampleEvenly(places, MAX_POINT_COUNT).map(({ lon, lat, category }) => {
        const [x, y] = project([lon, lat]);
        return { x, y, category };
    });
    return { lines, points };
}
