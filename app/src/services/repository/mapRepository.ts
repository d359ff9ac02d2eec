import { type ApiClient, readData } from '../../api/client';
import type {
    Page,
    PlaceDetail,
    PlaceQuery,
    PlaceSummary,
    RouteDetail,
    RouteQuery,
    RouteSummary,
} from '../../api/types';

/** The one source of places and routes for screens, online and offline. */
export interface MapRepository {
    getPlace(id: string, signal?: AbortSignal): Promise<PlaceDetail>;
    getRoute(id: string, signal?: AbortSignal): Promise<RouteDetail>;
    listPlaces(query: PlaceQuery, signal?: AbortSignal): Promise<Page<PlaceSummary>>;
    listRoutes(query: RouteQuery, signal?: AbortSignal): Promise<Page<RouteSummary>>;
}

export function createOnlineRepository(api: ApiClient): MapRepository {
    return {
        getPlace: (id, signal) =>
            readData(api.GET('/places/{id}', { params: { path: { id } }, signal })),
        getRoute: (id, signal) =>
            readData(api.GET('/routes/{id}', { params: { path: { id } }, signal })),
        listPlaces: (query, signal) => readData(api.GET('/places', { params: { query }, signal })),
        listRoutes: (query, signal) => readData(api.GET('/routes', { params: { query }, signal })),
    };
}
