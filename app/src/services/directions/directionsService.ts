import { type ApiClient, readData } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { Position } from '../../domain/geometry';
import type { Language } from '../../domain/language';

export type Directions = Schemas['Directions'];
export type DirectionsStep = Schemas['DirectionsStep'];
export type OriginSuggestion = Schemas['NamedLocation'];

export interface DirectionsService {
    /** `destination` is the place itself; the result says where the drive to it ends. */
    getDirections(
        origin: Position,
        destination: Position,
        signal?: AbortSignal,
    ): Promise<Directions>;
    suggestOrigins(
        text: string,
        language: Language,
        signal?: AbortSignal,
    ): Promise<OriginSuggestion[]>;
}

function formatPosition({ lat, lon }: Position): string {
    return `${lat.toFixed(6)},${lon.toFixed(6)}`;
}

export function createDirectionsService(api: ApiClient): DirectionsService {
    return {
        getDirections: (origin, destination, signal) => {
            const query = { from: formatPosition(origin), to: formatPosition(destination) };
            return readData(api.GET('/directions', { params: { query }, signal }));
        },
        suggestOrigins: async (q, language, signal) =>
            (await readData(api.GET('/geocode', { params: { query: { q, language } }, signal })))
                .items,
    };
}
