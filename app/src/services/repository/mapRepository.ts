import { type ApiClient, readData } from '../../api/client';
import { isTransientError } from '../../api/errors';
import type {
    Page,
    PlaceDetail,
    PlaceQuery,
    PlaceSummary,
    RouteDetail,
    RouteQuery,
    RouteSummary,
    Schemas,
} from '../../api/types';

/** What both the API and the phone's offline areas can answer. */
export interface MapSource {
    getPlace(id: string, signal?: AbortSignal): Promise<PlaceDetail>;
    getRoute(id: string, signal?: AbortSignal): Promise<RouteDetail>;
    listPlaces(query: PlaceQuery, signal?: AbortSignal): Promise<Page<PlaceSummary>>;
    listRoutes(query: RouteQuery, signal?: AbortSignal): Promise<Page<RouteSummary>>;
    /** Leaves out the ids that the source does not have. */
    getMarkerRecords(
        ids: { placeId: string[]; routeId: string[] },
        signal?: AbortSignal,
    ): Promise<Schemas['MarkerRecords']>;
    getMapShapes(
        query: { bbox: string; zoom: number },
        signal?: AbortSignal,
    ): Promise<Schemas['MapShapes']>;
}

export type SourceRead<Data> = (source: MapSource) => Promise<Data>;

/** The one source of places and routes for screens, online and offline. */
export interface MapRepository extends MapSource {
    /** Runs `read` on stored data alone. Resolves to undefined when that finds no record. */
    readStored<Data>(read: SourceRead<Data>): Promise<Data | undefined>;
}

/** Answers `read` from stored data when `error` is transient. Rethrows it when none is stored. */
export async function recoverFromStorage<Data>(
    repository: MapRepository,
    read: SourceRead<Data>,
    error: unknown,
): Promise<Data> {
    const data = isTransientError(error) ? await repository.readStored(read) : undefined;
    if (data === undefined) {
        throw error;
    }
    return data;
}

export function createOnlineRepository(api: ApiClient): MapRepository {
    return {
        getPlace: (id, signal) =>
            readData(api.GET('/places/{id}', { params: { path: { id } }, signal })),
        getRoute: (id, signal) =>
            readData(api.GET('/routes/{id}', { params: { path: { id } }, signal })),
        listPlaces: (query, signal) => readData(api.GET('/places', { params: { query }, signal })),
        listRoutes: (query, signal) => readData(api.GET('/routes', { params: { query }, signal })),
        getMarkerRecords: (query, signal) =>
            readData(api.GET('/markers/records', { params: { query }, signal })),
        getMapShapes: (query, signal) =>
            readData(api.GET('/markers/shapes', { params: { query }, signal })),
        readStored: async () => undefined,
    };
}
