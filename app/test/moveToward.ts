import { METRES_PER_DEGREE, type Position, RADIANS_PER_DEGREE } from '../src/domain/geometry';

/** Returns the position `distanceM` away on `bearing`. Accurate for a few kilometres. */
export function moveToward({ lat, lon }: Position, bearing: number, distanceM: number): Position {
    const degrees = distanceM / METRES_PER_DEGREE;
    return {
        lat: lat + degrees * Math.cos(bearing * RADIANS_PER_DEGREE),
        lon:
            lon +
            (degrees * Math.sin(bearing * RADIANS_PER_DEGREE)) / Math.cos(lat * RADIANS_PER_DEGREE),
    };
}
