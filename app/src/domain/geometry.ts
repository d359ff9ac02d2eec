/** Distances, bearings and bounds on the WGS84 sphere. */

export interface Position {
    lat: number;
    lon: number;
}

export type Bounds = readonly [west: number, south: number, east: number, north: number];

export const FINLAND_BOUNDS: Bounds = [19.0, 59.3, 31.7, 70.2];
export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function getDistanceM(from: Position, to: Position): number {
    const haversine =
        Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
        Math.cos(from.lat * RADIANS_PER_DEGREE) *
            Math.cos(to.lat * RADIANS_PER_DEGREE) *
            Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2) ** 2;
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** Returns the initial bearing in degrees clockwise from true north, from 0 to 360. */
export function getBearing(from: Position, to: Position): number {
    const fromLat = from.lat * RADIANS_PER_DEGREE;
    const toLat = to.lat * RADIANS_PER_DEGREE;
    const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
    const east = Math.sin(lonDelta) * Math.cos(toLat);
    const north =
        Math.cos(fromLat) * Math.sin(toLat) -
        Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
    return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

export function getCompassPoint(bearing: number): CompassPoint {
    return COMPASS_POINTS[Math.round(bearing / 45) % COMPASS_POINTS.length];
}

/** Returns the bounds of GeoJSON `[lon, lat]` coordinates. */
export function getBounds(coordinates: readonly (readonly number[])[]): Bounds {
    let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
    for (const [lon, lat] of coordinates) {
        west = Math.min(west, lon);
        south = Math.min(south, lat);
        east = Math.max(east, lon);
        north = Math.max(north, lat);
    }
    return [west, south, east, north];
}

export function getBoundsAround({ lat, lon }: Position, radiusM: number): Bounds {
    const latRadius = radiusM / METRES_PER_DEGREE;
    const lonRadius = latRadius / Math.cos(lat * RADIANS_PER_DEGREE);
    return [lon - lonRadius, lat - latRadius, lon + lonRadius, lat + latRadius];
}

export function getBoundsCenter([west, south, east, north]: Bounds): Position {
    return { lat: (south + north) / 2, lon: (west + east) / 2 };
}

export function containsPosition(
    [west, south, east, north]: Bounds,
    { lat, lon }: Position,
): boolean {
    return lon >= west && lon <= east && lat >= south && lat <= north;
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
    return (
        first[0] <= second[2] &&
        second[0] <= first[2] &&
        first[1] <= second[3] &&
        second[1] <= first[3]
    );
}

/** Decimal degrees with a point in every language, so that other map apps accept a paste. */
export function formatCoordinates({ lat, lon }: Position): string {
    return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
