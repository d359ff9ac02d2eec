/** Finds the points of a route near a position, in time that barely depends on its length. */

import Flatbush from 'flatbush';

import { getDistanceM, METRES_PER_DEGREE, type Position, RADIANS_PER_DEGREE } from '../geometry';
import { projectLat, projectLon } from '../mercator';
import { interpolatePosition, type RouteLine } from './routeLine';

/** The foot of a position on the route. */
export interface RoutePoint {
    position: Position;
    alongM: number;
    /** The distance from the position to the route. */
    offsetM: number;
}

export interface RouteIndex {
    findNearest(position: Position): RoutePoint;
    /** Returns each local minimum of the distance within `radiusM`: one or more per pass. */
    findPasses(position: Position, radiusM: number): RoutePoint[];
}

/** Segments are indexed in Web Mercator, whose scale is the same in every direction at a point. */
export function buildRouteIndex({ vertices, distancesM, isPartEnd }: RouteLine): RouteIndex {
    const xs = vertices.map(({ lon }) => projectLon(lon));
    const ys = vertices.map(({ lat }) => projectLat(lat));
    // A segment is named by the index of its first vertex.
    const segments = vertices.map((_, index) => index).filter((index) => !isPartEnd[index]);
    const tree = new Flatbush(segments.length);
    for (const start of segments) {
        tree.add(
            Math.min(xs[start], xs[start + 1]),
            Math.min(ys[start], ys[start + 1]),
            Math.max(xs[start], xs[start + 1]),
            Math.max(ys[start], ys[start + 1]),
        );
    }
    tree.finish();

    /** Returns where on the segment the foot of (x, y) lies, from 0 to 1. */
    function getFraction(start: number, x: number, y: number): number {
        const width = xs[start + 1] - xs[start];
        const height = ys[start + 1] - ys[start];
        const dotProduct = (x - xs[start]) * width + (y - ys[start]) * height;
        return Math.max(0, Math.min(1, dotProduct / (width * width + height * height) || 0));
    }

    function getProjectedDistance(start: number, x: number, y: number): number {
        const fraction = getFraction(start, x, y);
        return Math.hypot(
            xs[start] + (xs[start + 1] - xs[start]) * fraction - x,
            ys[start] + (ys[start + 1] - ys[start]) * fraction - y,
        );
    }

    function isLocalMinimum(start: number, x: number, y: number): boolean {
        const fraction = getFraction(start, x, y);
        if (fraction === 0) {
            // Inside a part, a shared vertex belongs to the segment that ends there.
            return start === 0 || isPartEnd[start - 1];
        }
        return fraction < 1 || isPartEnd[start + 1] || getFraction(start + 1, x, y) === 0;
    }

    function buildRoutePoint(start: number, from: Position): RoutePoint {
        const fraction = getFraction(start, projectLon(from.lon), projectLat(from.lat));
        const position = interpolatePosition(vertices[start], vertices[start + 1], fraction);
        return {
            position,
            alongM: distancesM[start] + (distancesM[start + 1] - distancesM[start]) * fraction,
            offsetM: getDistanceM(from, position),
        };
    }

    return {
        findNearest: (position) => {
            const [x, y] = [projectLon(position.lon), projectLat(position.lat)];
            // The nearest box may not hold the nearest segment, but its segment bounds the search.
            let nearest = segments[tree.neighbors(x, y, 1)[0]];
            let nearestDistance = getProjectedDistance(nearest, x, y);
            for (const item of tree.neighbors(x, y, Infinity, nearestDistance)) {
                const distance = getProjectedDistance(segments[item], x, y);
                if (distance < nearestDistance) {
                    [nearest, nearestDistance] = [segments[item], distance];
                }
            }
            return buildRoutePoint(nearest, position);
        },
        findPasses: (position, radiusM) => {
            const [x, y] = [projectLon(position.lon), projectLat(position.lat)];
            const worldWidthM =
                360 * METRES_PER_DEGREE * Math.cos(position.lat * RADIANS_PER_DEGREE);
            const radius = radiusM / worldWidthM;
            return tree
                .search(x - radius, y - radius, x + radius, y + radius)
                .map((item) => segments[item])
                .filter((start) => isLocalMinimum(start, x, y))
                .map((start) => buildRoutePoint(start, position))
                .filter(({ offsetM }) => offsetM <= radiusM);
        },
    };
}
