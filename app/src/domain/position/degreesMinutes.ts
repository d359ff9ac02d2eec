import type { Position } from '../geometry';

const THOUSANDTHS_PER_DEGREE = 60_000;

function formatAngle(angle: number, hemispheres: 'NS' | 'EW'): string {
    // Rounding first carries 59.9996′ over into the next degree.
    const thousandths = Math.round(Math.abs(angle) * THOUSANDTHS_PER_DEGREE);
    const degrees = Math.floor(thousandths / THOUSANDTHS_PER_DEGREE);
    const minutes = ((thousandths % THOUSANDTHS_PER_DEGREE) / 1000).toFixed(3).padStart(6, '0');
    return `${hemispheres[angle < 0 ? 1 : 0]} ${degrees}° ${minutes}′`;
}

/** Degrees and decimal minutes, which Finland's emergency response centres ask for. */
export function formatDegreesMinutes({ lat, lon }: Position): [lat: string, lon: string] {
    return [formatAngle(lat, 'NS'), formatAngle(lon, 'EW')];
}
