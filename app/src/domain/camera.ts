import { type Bounds, type Position, RADIANS_PER_DEGREE } from './geometry';
import { getWorldSize, projectLat, projectLon, unprojectX, unprojectY } from './mercator';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;
const MAX_FIT_ZOOM = 15;
const FIT_MARGIN_PT = 28;

export interface Camera {
    center: Position;
    zoom: number;
    /** Degrees clockwise from north. */
    heading: number;
}

export interface Viewport extends Camera {
    bounds: Bounds;
}

export interface Size {
    width: number;
    height: number;
}

/** The edges of the map that other views cover, in points. */
export interface MapInsets {
    top: number;
    bottom: number;
    left: number;
}

export type CameraTarget =
    { bounds: Bounds } | { center: Position; zoom: number; heading?: number };

function fitBounds([west, south, east, north]: Bounds, size: Size, insets: MapInsets): Camera {
    const width = Math.max(1, size.width - insets.left - 2 * FIT_MARGIN_PT);
    const height = Math.max(1, size.height - insets.top - insets.bottom - 2 * FIT_MARGIN_PT);
    const [top, bottom] = [projectLat(north), projectLat(south)];
    const worldSize = Math.min(
        width / (projectLon(east) - projectLon(west)),
        height / (bottom - top),
    );
    return {
        center: { lat: unprojectY((top + bottom) / 2), lon: (west + east) / 2 },
        zoom: Math.max(MIN_ZOOM, Math.min(MAX_FIT_ZOOM, Math.log2(worldSize / getWorldSize(0)))),
        heading: 0,
    };
}

/** Returns the camera that centres `target` in the part of the map that `insets` leave visible. */
export function resolveCamera(target: CameraTarget, size: Size, insets: MapInsets): Camera {
    const {
        center,
        zoom,
        heading = 0,
    } = 'bounds' in target ? fitBounds(target.bounds, size, insets) : target;
    const shiftX = -insets.left / 2 / getWorldSize(zoom);
    const shiftY = (insets.bottom - insets.top) / 2 / getWorldSize(zoom);
    const sine = Math.sin(heading * RADIANS_PER_DEGREE);
    const cosine = Math.cos(heading * RADIANS_PER_DEGREE);
    return {
        center: {
            lon: unprojectX(projectLon(center.lon) + shiftX * cosine - shiftY * sine),
            lat: unprojectY(projectLat(center.lat) + shiftX * sine + shiftY * cosine),
        },
        zoom,
        heading,
    };
}
