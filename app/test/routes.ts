/** Routes and positions for tests, in metres east and north of a point near Kuopio. */

import type { RouteDetail } from '../src/api/types';
import type { Position } from '../src/domain/geometry';
import type { RoutePlace } from '../src/domain/route/followedRoute';
import { moveToward } from './moveToward';
import { buildPlace } from './records';

export type Point = readonly [x: number, y: number];

const ORIGIN = { lat: 62.9, lon: 27.7 };

export function toPosition([x, y]: Point): Position {
    return moveToward(moveToward(ORIGIN, 0, y), 90, x);
}

/** Returns points about `stepM` apart along `path`, with each of its corners. */
export function samplePath(path: Point[], stepM = 25): Point[] {
    const steps = path.slice(1).flatMap(([x, y], index) => {
        const [startX, startY] = path[index];
        const stepCount = Math.ceil(Math.hypot(x - startX, y - startY) / stepM);
        return Array.from({ length: stepCount }, (_, step): Point => {
            const fraction = (step + 1) / stepCount;
            return [startX + (x - startX) * fraction, startY + (y - startY) * fraction];
        });
    });
    return [path[0], ...steps];
}

function getPathLength(path: Point[]): number {
    return path
        .slice(1)
        .reduce(
            (sum, [x, y], index) => sum + Math.hypot(x - path[index][0], y - path[index][1]),
            0,
        );
}

export function buildRoutePlace(name: string, point: Point): RoutePlace {
    return {
        ...buildPlace({ id: name, name, ...toPosition(point) }),
        distanceAlongM: point[0],
        distanceFromRouteM: Math.abs(point[1]),
    };
}

export function buildRoute(parts: Point[][], overrides: Partial<RouteDetail> = {}): RouteDetail {
    const coordinates = parts.map((part) => part.map(toPosition).map(({ lat, lon }) => [lon, lat]));
    return {
        ...buildPlace(toPosition(parts[0][0])),
        name: 'Orinoron kierros',
        type: 'hiking',
        topology: 'line',
        lengthM: Math.round(parts.reduce((sum, part) => sum + getPathLength(part), 0)),
        ascentM: null,
        descentM: null,
        litLengthM: null,
        elevationProfile: null,
        geometry: { type: 'MultiLineString', coordinates },
        places: [],
        ...overrides,
    };
}
