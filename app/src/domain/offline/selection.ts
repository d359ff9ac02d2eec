/** The rectangle that the user draws over the map, and the bounds under it. */

import type { Camera, MapInsets, Size } from '../camera';
import { type Bounds, FINLAND_BOUNDS, getBoundsAround } from '../geometry';
import { getWorldSize, projectLat, projectLon, unprojectX, unprojectY } from '../mercator';

/** Keeps the corner handles from covering each other. */
const MIN_FRAME_SIDE_PT = 64;
const EDGE_MARGIN_PT = 24;

export interface Point {
    x: number;
    y: number;
}

/** In points from the map's top left corner. */
export interface Frame {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

/** Returns the edges from `fixed` towards `moved`, at least the minimum apart, within `range`. */
function spanAxis(fixed: number, moved: number, range: [number, number]): [number, number] {
    const [min, max] = [range[0] + EDGE_MARGIN_PT, range[1] - EDGE_MARGIN_PT];
    const clamp = (value: number): number => Math.min(max, Math.max(min, value));
    const side = Math.max(MIN_FRAME_SIDE_PT, Math.abs(clamp(moved) - clamp(fixed)));
    const start = moved < fixed ? clamp(fixed) - side : clamp(fixed);
    const clampedStart = Math.max(min, Math.min(start, max - side));
    return [clampedStart, clampedStart + side];
}

/** Returns the frame between two opposite corners, kept clear of the map's `insets`. */
export function spanFrame(fixed: Point, moved: Point, size: Size, insets: MapInsets): Frame {
    const [left, right] = spanAxis(fixed.x, moved.x, [insets.left, size.width]);
    const [top, bottom] = spanAxis(fixed.y, moved.y, [insets.top, size.height - insets.bottom]);
    return { left, top, right, bottom };
}

/** `camera` must point north. */
export function getFrameBounds(frame: Frame, { center, zoom }: Camera, size: Size): Bounds {
    const worldSize = getWorldSize(zoom);
    const toLon = (x: number): number =>
        unprojectX(projectLon(center.lon) + (x - size.width / 2) / worldSize);
    const toLat = (y: number): number =>
        unprojectY(projectLat(center.lat) + (y - size.height / 2) / worldSize);
    return [toLon(frame.left), toLat(frame.bottom), toLon(frame.right), toLat(frame.top)];
}

/** The inverse of `getFrameBounds`. */
export function getBoundsFrame(bounds: Bounds, { center, zoom }: Camera, size: Size): Frame {
    const [west, south, east, north] = bounds;
    const worldSize = getWorldSize(zoom);
    const toX = (lon: number): number =>
        size.width / 2 + (projectLon(lon) - projectLon(center.lon)) * worldSize;
    const toY = (lat: number): number =>
        size.height / 2 + (projectLat(lat) - projectLat(center.lat)) * worldSize;
    return { left: toX(west), top: toY(north), right: toX(east), bottom: toY(south) };
}

/** Widens `bounds` by `marginM` on each side, as far as Finland's bounds allow. */
export function padBounds([west, south, east, north]: Bounds, marginM: number): Bounds {
    const southWest = getBoundsAround({ lat: south, lon: west }, marginM);
    const northEast = getBoundsAround({ lat: north, lon: east }, marginM);
    return [
        Math.max(southWest[0], FINLAND_BOUNDS[0]),
        Math.max(southWest[1], FINLAND_BOUNDS[1]),
        Math.min(northEast[2], FINLAND_BOUNDS[2]),
        Math.min(northEast[3], FINLAND_BOUNDS[3]),
    ];
}
