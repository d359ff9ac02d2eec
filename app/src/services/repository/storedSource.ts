import type { Page, PlaceDetail, PlaceQuery, RouteQuery } from '../../api/types';
import {
    type Bounds,
    getBoundsAround,
    getBoundsCenter,
    intersectsBounds,
    type Position,
} from '../../domain/geometry';
import type { SqlExecutor } from '../../storage/database';
import {
    selectDetail,
    selectParkOutlines,
    selectRouteLines,
    selectSummaries,
} from '../../storage/offline/recordQueries';
import type { RecordKind } from '../../storage/offline/recordRows';
import { type RecordSearch, searchRecords } from '../../storage/offline/recordSearch';
import type { MapSource } from './mapRepository';

// As in the API.
const DEFAULT_LIMIT = 50;
const DEFAULT_RADIUS_KM = 25;
const MIN_ROUTE_LINE_ZOOM = 10;

/** The phone is offline, and no area holds what was asked for. */
export class NotDownloadedError extends Error {
    readonly code = 'not_downloaded';
}

function parsePosition(text: string): Position {
    const [lat, lon] = text.split(',').map(Number);
    return { lat, lon };
}

function parseBounds(text: string): Bounds {
    const [west, south, east, north] = text.split(',').map(Number);
    return [west, south, east, north];
}

function buildSearch(
    kind: RecordKind,
    types: readonly string[],
    query: PlaceQuery | RouteQuery,
): RecordSearch {
    const bounds = query.bbox ? parseBounds(query.bbox) : null;
    const center = query.near ? parsePosition(query.near) : null;
    const defaultOrigin = center ?? (bounds && getBoundsCenter(bounds));
    return {
        kind,
        types,
        bounds,
        circle: center && { center, radiusM: (query.radiusKm ?? DEFAULT_RADIUS_KM) * 1000 },
        keywords: query.q ?? '',
        attributes: query,
        includeUnknown: query.includeUnknown ?? false,
        origin: query.origin ? parsePosition(query.origin) : defaultOrigin,
        offset: Number(query.cursor ?? 0),
        limit: query.limit ?? DEFAULT_LIMIT,
    };
}

interface StoredSourceDependencies {
    database: SqlExecutor;
    /** The bounds of the areas whose records are stored. */
    getAreaBounds: () => Promise<readonly Bounds[]>;
    /** The user's lists keep their places too, also those outside every area. */
    findSavedPlace: (id: string) => PlaceDetail | null;
}

/** Answers the API's queries from the records on the phone. */
export function createStoredSource({
    database,
    getAreaBounds,
    findSavedPlace,
}: StoredSourceDependencies): MapSource {
    async function getRecord<Detail>(
        kind: RecordKind,
        id: string,
        fallback?: Detail | null,
    ): Promise<Detail> {
        const record = (await selectDetail<Detail>(database, kind, id)) ?? fallback;
        if (!record) {
            throw new NotDownloadedError(`No offline area holds ${kind} ${id}`);
        }
        return record;
    }

    /** An empty page would say that nothing is there, so a region without an area is an error. */
    async function listRecords<Summary>(search: RecordSearch): Promise<Page<Summary>> {
        const { bounds, circle } = search;
        const region = bounds ?? (circle && getBoundsAround(circle.center, circle.radiusM));
        const areaBounds = await getAreaBounds();
        if (!areaBounds.some((area) => !region || intersectsBounds(area, region))) {
            throw new NotDownloadedError('No offline area covers the queried region');
        }
        return searchRecords(database, search);
    }

    return {
        getPlace: (id) => getRecord('place', id, findSavedPlace(id)),
        getRoute: (id) => getRecord('route', id),
        listPlaces: (query) => listRecords(buildSearch('place', query.category ?? [], query)),
        listRoutes: (query) => listRecords(buildSearch('route', query.type ?? [], query)),
        getMarkerRecords: async ({ placeId, routeId }) => ({
            places: await selectSummaries(database, 'place', placeId),
            routes: await selectSummaries(database, 'route', routeId),
        }),
        getMapShapes: async ({ bbox, zoom }) => ({
            routes:
                zoom >= MIN_ROUTE_LINE_ZOOM
                    ? await selectRouteLines(database, parseBounds(bbox))
                    : [],
            parks: await selectParkOutlines(database, parseBounds(bbox)),
        }),
    };
}
