/** Web Mercator world coordinates: 0 to 1 from west to east and from north to south. */

import { RADIANS_PER_DEGREE } from './geometry';

const TILE_SIZE_PT = 512;

export function projectLon(lon: number): number {
    return lon / 360 + 0.5;
}

export function projectLat(lat: number): number {
    return 0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI);
}

export function unprojectX(x: number): number {
    return (x - 0.5) * 360;
}

export function unprojectY(y: number): number {
    return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS_PER_DEGREE;
}

/** Returns the width of the world on screen at `zoom`, in points. */
export function getWorldSize(zoom: number): number {
    return TILE_SIZE_PT * 2 ** zoom;
}
