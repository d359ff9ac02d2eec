import { addTimeout, readData } from '../../api/client';
import type { Schemas } from '../../api/types';
import { MAP_CATEGORIES } from '../../domain/categories';
import { countActiveFilters, type Filters } from '../../domain/filters';
import type { CoreServices } from '../coreServices';
import { isSameQuery, type RecentQuery } from './recentQueries';

export type NamedLocation = Schemas['NamedLocation'];

// Keyword search is a usable answer, so a silent connection does not get the usual 10 s.
const PARSE_TIMEOUT_MS = 3000;

/** What a query means. */
export interface Interpretation {
    /** Null keeps the current filters. */
    filters: Filters | null;
    keywords: string | null;
    unknownWords: string[];
    locationCandidates: NamedLocation[];
    unresolvedLocation: string | null;
    /** The radius of "near me", which the caller resolves. */
    userRadiusKm: number | null;
    /** True when the server did not parse the query, so it is searched as keywords. */
    isFallback: boolean;
}

export const EMPTY_INTERPRETATION: Interpretation = {
    filters: null,
    keywords: null,
    unknownWords: [],
    locationCandidates: [],
    unresolvedLocation: null,
    userRadiusKm: null,
    isFallback: false,
};

export function buildNearFilter({ name, lat, lon, radiusKm }: NamedLocation): Filters['near'] {
    return { name, lat, lon, radiusKm };
}

function convertParseResult(text: string, result: Schemas['ParseResult']): Interpretation {
    const { categories, routeTypes, attributes, near, nearUserLocation, radiusKm } = result.filters;
    const filters: Filters = {
        categories: MAP_CATEGORIES.filter((category) => categories.includes(category)),
        routeTypes,
        attributes,
        includeUnknown: false,
        near: near && buildNearFilter(near),
    };
    const isUnderstood =
        countActiveFilters(filters) > 0 || nearUserLocation || result.unresolvedLocation !== null;
    return {
        ...result,
        filters,
        keywords: result.keywords ?? (isUnderstood ? null : text),
        userRadiusKm: nearUserLocation ? radiusKm : null,
        isFallback: false,
    };
}

/** Never rejects: without the server, a repeated query reuses its filters and a new one is keywords. */
export async function interpretQuery(
    { api, fetch, network, getLanguage }: CoreServices,
    text: string,
    recentQueries: readonly RecentQuery[],
): Promise<Interpretation> {
    if (network.getValue().isOnline) {
        const request = api.POST('/search/parse', {
            body: { text, language: getLanguage() },
            fetch: addTimeout(fetch, PARSE_TIMEOUT_MS),
        });
        const result = await readData(request).catch(() => null);
        if (result) {
            return convertParseResult(text, result);
        }
    }
    const filters = recentQueries.find((query) => isSameQuery(query.text, text))?.parsedFilters;
    return filters
        ? { ...EMPTY_INTERPRETATION, filters }
        : { ...EMPTY_INTERPRETATION, keywords: text, isFallback: true };
}

/** Returns the filters to store with a recent query, when they are its whole meaning. */
export function getRepeatableFilters(interpretation: Interpretation): Filters | null {
    const { filters, keywords, unresolvedLocation, userRadiusKm } = interpretation;
    return (keywords ?? unresolvedLocation ?? userRadiusKm) === null ? filters : null;
}
