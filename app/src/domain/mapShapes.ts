/** The lines and areas drawn under the markers. */

import type { Polygon } from 'geojson';

import type { Schemas } from '../api/types';
import type { Viewport } from './camera';
import { type Filters, getSelectedKinds } from './filters';
import { EARTH_RADIUS_M, getDistanceM, type Position, RADIANS_PER_DEGREE } from './geometry';
import { getViewBox } from './markers/viewBox';
import {
    expandBox,
    getUnitsPerPoint,
    intersectBoxes,
    snapBox,
    toBounds,
    WHOLE_WORLD,
} from './markers/worldUnits';

const MIN_SHAPE_ZOOM = 7;
const MAX_SHAPE_ZOOM = 15;
const MARGIN_PT = 128;
const GRID_PT = 256;
const CIRCLE_SEGMENT_COUNT = 96;

/** Returns what to request for `viewport`. It is snapped to a grid, so a small pan reuses it. */
export function getShapeQuery(viewport: Viewport): { bbox: string; zoom: number } | null {
    const zoom = Math.min(Math.floor(viewport.zoom), MAX_SHAPE_ZOOM);
    if (zoom < MIN_SHAPE_ZOOM) {
        return null;
    }
    const scale = getUnitsPerPoint(zoom);
    const box = snapBox(expandBox(getViewBox(viewport), MARGIN_PT * scale), GRID_PT * scale);
    const bounds = toBounds(intersectBoxes(box, WHOLE_WORLD));
    return { bbox: bounds.map((degrees) => degrees.toFixed(5)).join(), zoom };
}

/** Returns the lines whose markers match `filters`. */
export function selectRouteLines(
    lines: Schemas['RouteLine'][],
    filters: Filters,
): Schemas['RouteLine'][] {
    const { attributes, includeUnknown, near } = filters;
    const { routeTypes } = getSelectedKinds(filters);
    return lines.filter(
        (line) =>
            routeTypes.includes(line.type) &&
            attributes.every((name) => (name === 'lit' ? line.lit : null) ?? includeUnknown) &&
            (!near || getDistanceM(near, line) <= near.radiusKm * 1000),
    );
}

export function buildCircle(center: Position, radiusM: number): Polygon {
    const { asin, atan2, cos, sin } = Math;
    const centerLat = center.lat * RADIANS_PER_DEGREE;
    const angle = radiusM / EARTH_RADIUS_M;
    const ring = Array.from({ length: CIRCLE_SEGMENT_COUNT }, (_, index) => {
        const bearing = (2 * Math.PI * index) / CIRCLE_SEGMENT_COUNT;
        const lat = asin(sin(centerLat) * cos(angle) + cos(centerLat) * sin(angle) * cos(bearing));
        const lonDelta = atan2(
            sin(bearing) * sin(angle) * cos(centerLat),
            cos(angle) - sin(centerLat) * sin(lat),
        );
        return [center.lon + lonDelta / RADIANS_PER_DEGREE, lat / RADIANS_PER_DEGREE];
    });
    return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}
