import type { ApiClient } from '../../api/client';

export type DirectionsService = object;

export function createDirectionsService(_api: ApiClient): DirectionsService {
    return {};
}
