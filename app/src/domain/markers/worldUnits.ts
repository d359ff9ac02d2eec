/** The integer Web Mercator coordinates in which markers are stored. */

import { type Bounds, EARTH_RADIUS_M, type Position } from '../geometry';
import { getWorldSize, projectLat, projectLon, unprojectX, unprojectY } from '../mercator';

export const WORLD_UNITS = 2 ** 24;
const RADIANS_PER_UNIT = (2 * Math.PI) / WORLD_UNITS;

export interface WorldPoint {
    x: number;
    y: number;
}

/** `left` and `top` are inclusive; `right` and `bottom` are exclusive. */
export interface WorldBox {
    left: number;
    top: number;
    right: number;
    bottom: number;
}

export const WHOLE_WORLD: WorldBox = { left: 0, top: 0, right: WORLD_UNITS, bottom: WORLD_UNITS };

export function getUnitsPerPoint(zoom: number): number {
    return WORLD_UNITS / getWorldSize(zoom);
}

export function toPosition(x: number, y: number): Position {
    return { lat: unprojectY(y / WORLD_UNITS), lon: unprojectX(x / WORLD_UNITS) };
}

export function toWorldPoint({ lat, lon }: Position): WorldPoint {
    return {
        x: Math.round(projectLon(lon) * WORLD_UNITS),
        y: Math.round(projectLat(lat) * WORLD_UNITS),
    };
}

export function toWorldBox([west, south, east, north]: Bounds): WorldBox {
    const topLeft = toWorldPoint({ lat: north, lon: west });
    const bottomRight = toWorldPoint({ lat: south, lon: east });
    return intersectBoxes(WHOLE_WORLD, {
        left: topLeft.x,
        top: topLeft.y,
        right: bottomRight.x + 1,
        bottom: bottomRight.y + 1,
    });
}

export function toBounds({ left, top, right, bottom }: WorldBox): Bounds {
    const [northWest, southEast] = [toPosition(left, top), toPosition(right, bottom)];
    return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export function intersectBoxes(first: WorldBox, second: WorldBox): WorldBox {
    return {
        left: Math.max(first.left, second.left),
        top: Math.max(first.top, second.top),
        right: Math.min(first.right, second.right),
        bottom: Math.min(first.bottom, second.bottom),
    };
}

export function overlapsBox(first: WorldBox, second: WorldBox): boolean {
    return (
        first.left < second.right &&
        second.left < first.right &&
        first.top < second.bottom &&
        second.top < first.bottom
    );
}

export function expandBox(
    { left, top, right, bottom }: WorldBox,
    xMargin: number,
    yMargin = xMargin,
): WorldBox {
    return {
        left: left - xMargin,
        top: top - yMargin,
        right: right + xMargin,
        bottom: bottom + yMargin,
    };
}

/** Grows `box` to the nearest multiples of `step`. */
export function snapBox({ left, top, right, bottom }: WorldBox, step: number): WorldBox {
    return {
        left: Math.floor(left / step) * step,
        top: Math.floor(top / step) * step,
        right: Math.ceil(right / step) * step,
        bottom: Math.ceil(bottom / step) * step,
    };
}

export function containsPoint(box: WorldBox, { x, y }: WorldPoint): boolean {
    return x >= box.left && x < box.right && y >= box.top && y < box.bottom;
}

/** Returns a function that measures great-circle metres from `origin`, without unprojecting. */
export function createDistanceMeasure(origin: Position): (x: number, y: number) => number {
    const { asin, cosh, sin, sinh, sqrt } = Math;
    const { x: originX, y: originY } = toWorldPoint(origin);
    const originScale = cosh(Math.PI - originY * RADIANS_PER_UNIT);
    return (x, y) => {
        const east = sin(((x - originX) * RADIANS_PER_UNIT) / 2);
        const north = sinh(((y - originY) * RADIANS_PER_UNIT) / 2);
        const scale = originScale * cosh(Math.PI - y * RADIANS_PER_UNIT);
        return 2 * EARTH_RADIUS_M * asin(sqrt((east * east + north * north) / scale));
    };
}
