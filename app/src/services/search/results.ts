import type { Page, PlaceSummary, RouteSummary } from '../../api/types';
import { buildRecordQueries, type Filters } from '../../domain/filters';
import {
    type Bounds,
    getBounds,
    getBoundsAround,
    getDistanceM,
    type Position,
} from '../../domain/geometry';
import type { MapSource } from '../repository/mapRepository';
import { isSameQuery } from './recentQueries';

export type SearchResult = PlaceSummary | RouteSummary;

export interface ResultQuery {
    filters: Filters;
    keywords: string | null;
    origin: Position;
}

/** Where each list continues. Null when it has ended. */
export interface ResultCursors {
    places: string | null;
    routes: string | null;
}

export interface ResultPage {
    places: Page<PlaceSummary>;
    routes: Page<RouteSummary>;
}

export const FIRST_CURSORS: ResultCursors = { places: '0', routes: '0' };
const RESULT_MARGIN_M = 500;
const EMPTY_PAGE: Page<never> = { items: [], totalCount: 0, nextCursor: null };

export async function readResultPage(
    source: MapSource,
    { filters, keywords, origin }: ResultQuery,
    { cursors, limit, signal }: { cursors: ResultCursors; limit: number; signal?: AbortSignal },
): Promise<ResultPage> {
    const queries = buildRecordQueries(filters);
    const shared = { origin: `${origin.lat},${origin.lon}`, q: keywords ?? undefined, limit };
    const [places, routes] = await Promise.all([
        queries.places && cursors.places !== null
            ? source.listPlaces({ ...queries.places, ...shared, cursor: cursors.places }, signal)
            : EMPTY_PAGE,
        queries.routes && cursors.routes !== null
            ? source.listRoutes({ ...queries.routes, ...shared, cursor: cursors.routes }, signal)
            : EMPTY_PAGE,
    ]);
    return { places, routes };
}

export function getNextCursors({ places, routes }: ResultPage): ResultCursors | null {
    const hasMore = places.nextCursor !== null || routes.nextCursor !== null;
    return hasMore ? { places: places.nextCursor, routes: routes.nextCursor } : null;
}

export function getTotalCount({ places, routes }: ResultPage): number {
    return places.totalCount + routes.totalCount;
}

/**
 * Merges places and routes: exact names first, then nearest first. It stops where a list with more
 * pages runs out, because that list's next item may come before the other's.
 */
export function mergeResultPages(
    pages: readonly ResultPage[],
    { keywords, origin }: ResultQuery,
): SearchResult[] {
    const places = pages.flatMap((page) => page.places.items);
    const routes = pages.flatMap((page) => page.routes.items);
    const lastPage = pages[pages.length - 1];
    const getRank = (record: SearchResult): number =>
        keywords !== null && isSameQuery(record.name, keywords) ? -1 : getDistanceM(origin, record);

    const merged: SearchResult[] = [];
    let [placeIndex, routeIndex] = [0, 0];
    while (placeIndex < places.length && routeIndex < routes.length) {
        const isPlaceNext = getRank(places[placeIndex]) <= getRank(routes[routeIndex]);
        merged.push(isPlaceNext ? places[placeIndex++] : routes[routeIndex++]);
    }
    return [
        ...merged,
        ...(lastPage.routes.nextCursor === null ? places.slice(placeIndex) : []),
        ...(lastPage.places.nextCursor === null ? routes.slice(routeIndex) : []),
    ];
}

/** A place and a route can have the same id. */
export function getResultKey(record: SearchResult): string {
    return `${'category' in record ? 'place' : 'route'}-${record.id}`;
}

/** Returns what the map should fit: the searched circle, or else the loaded `results`. */
export function getResultBounds(
    results: readonly SearchResult[],
    { filters: { near }, keywords }: ResultQuery,
): Bounds {
    if (near && keywords === null) {
        return getBoundsAround(near, near.radiusKm * 1000);
    }
    const corners = results.flatMap((record) => {
        const [west, south, east, north] = getBoundsAround(record, RESULT_MARGIN_M);
        return [
            [west, south],
            [east, north],
        ];
    });
    return getBounds(corners);
}
