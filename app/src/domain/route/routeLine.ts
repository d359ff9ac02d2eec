/** A route's lines laid end to end, and addressed by the distance along them. */

import type { RouteDetail } from '../../api/types';
import { getDistanceM, type Position } from '../geometry';

export type Coordinates = number[][][];

export interface RouteLine {
    vertices: Position[];
    /** The distance along the route at each vertex. A gap between two parts adds nothing. */
    distancesM: number[];
    /** True at the last vertex of each part, where no segment starts. */
    isPartEnd: boolean[];
    lengthM: number;
}

/** Distances are scaled to the server's geodesic `lengthM`, so that every screen agrees on it. */
export function buildRouteLine(parts: Coordinates, lengthM: number): RouteLine {
    const vertices: Position[] = [];
    const sphericalDistancesM: number[] = [];
    const isPartEnd: boolean[] = [];
    let totalM = 0;
    for (const part of parts) {
        part.forEach(([lon, lat], index) => {
            const vertex = { lat, lon };
            totalM += index > 0 ? getDistanceM(vertices[vertices.length - 1], vertex) : 0;
            vertices.push(vertex);
            sphericalDistancesM.push(totalM);
            isPartEnd.push(index === part.length - 1);
        });
    }
    const scale = totalM > 0 ? lengthM / totalM : 0;
    const distancesM = sphericalDistancesM.map((distanceM) => distanceM * scale);
    return { vertices, distancesM, isPartEnd, lengthM };
}

/** Returns the parts that `lengthM` and every distance along the route cover: all but branches. */
export function getMainParts({ geometry, branchCount = 0 }: RouteDetail): Coordinates {
    return geometry.coordinates.slice(0, geometry.coordinates.length - branchCount);
}

/** Returns the spurs and alternatives beside the main line. */
export function getBranches(route: RouteDetail): Coordinates {
    return route.geometry.coordinates.slice(getMainParts(route).length);
}

export function buildMainLine(route: RouteDetail): RouteLine {
    return buildRouteLine(getMainParts(route), route.lengthM);
}

/** Returns the index of the interval of the ascending `values` that holds `target`. */
export function findInterval(values: readonly number[], target: number): number {
    let [low, high] = [0, values.length - 2];
    while (low < high) {
        const middle = Math.ceil((low + high) / 2);
        if (values[middle] <= target) {
            low = middle;
        } else {
            high = middle - 1;
        }
    }
    return low;
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
    return {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lon: from.lon + (to.lon - from.lon) * fraction,
    };
}

export function getPositionAt({ vertices, distancesM }: RouteLine, alongM: number): Position {
    const index = findInterval(distancesM, alongM);
    const segmentLengthM = distancesM[index + 1] - distancesM[index];
    const fraction = segmentLengthM > 0 ? (alongM - distancesM[index]) / segmentLengthM : 0;
    return interpolatePosition(
        vertices[index],
        vertices[index + 1],
        Math.max(0, Math.min(1, fraction)),
    );
}

/** Returns the stretch from `startM` to `endM`, still broken at its gaps. */
export function sliceRouteLine(line: RouteLine, startM: number, endM: number): Coordinates {
    const toCoordinate = ({ lat, lon }: Position): number[] => [lon, lat];
    const parts = [[toCoordinate(getPositionAt(line, startM))]];
    const lastIndex = findInterval(line.distancesM, endM);
    for (let index = findInterval(line.distancesM, startM) + 1; index <= lastIndex; index++) {
        parts[parts.length - 1].push(toCoordinate(line.vertices[index]));
        if (line.isPartEnd[index]) {
            parts.push([]);
        }
    }
    parts[parts.length - 1].push(toCoordinate(getPositionAt(line, endM)));
    return parts.filter((part) => part.length > 1);
}
