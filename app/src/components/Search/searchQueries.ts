import {
    keepPreviousData,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
    useQuery,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { readData } from '../../api/client';
import { readStoredFirst } from '../../providers/mapQueries';
import { useGuestServices, useIsOnline } from '../../providers/services';
import type { NamedLocation } from '../../services/search/interpretation';
import {
    FIRST_CURSORS,
    getNextCursors,
    getTotalCount,
    mergeResultPages,
    readResultPage,
    type ResultPage,
    type ResultQuery,
    type SearchResult,
} from '../../services/search/results';

const PAGE_SIZE = 30;
const MAX_SUGGESTIONS = 4;
const MIN_LOCATION_PREFIX_LENGTH = 2;
const MIN_RECORD_PREFIX_LENGTH = 3;
// A missing suggestion or count needs no toast.
const SILENT = { meta: { isSilent: true } };

export interface Results {
    items: SearchResult[];
    placeCount: number;
    routeCount: number;
}

export function useResults(query: ResultQuery): UseInfiniteQueryResult<Results> {
    const { repository } = useGuestServices();
    return useInfiniteQuery({
        queryKey: ['searchResults', query, useIsOnline()],
        queryFn: (context) =>
            readStoredFirst(repository, context, (source) =>
                readResultPage(source, query, {
                    cursors: context.pageParam,
                    limit: PAGE_SIZE,
                    signal: context.signal,
                }),
            ),
        initialPageParam: FIRST_CURSORS,
        getNextPageParam: getNextCursors,
        select: useCallback(
            ({ pages }: { pages: ResultPage[] }) => ({
                items: mergeResultPages(pages, query),
                placeCount: pages[0].places.totalCount,
                routeCount: pages[0].routes.totalCount,
            }),
            [query],
        ),
    });
}

/** Returns how many records the attribute filters hide only because the attribute is not known. */
export function useHiddenCount(query: ResultQuery, results: Results | undefined): number {
    const { repository } = useGuestServices();
    const { attributes, includeUnknown } = query.filters;
    const canHide = attributes.length > 0 && !includeUnknown;
    const { data: page } = useQuery({
        queryKey: ['searchCountWithUnknown', query, useIsOnline()],
        queryFn: ({ signal }) =>
            readResultPage(
                repository,
                { ...query, filters: { ...query.filters, includeUnknown: true } },
                { cursors: FIRST_CURSORS, limit: 1, signal },
            ),
        enabled: canHide,
        ...SILENT,
    });
    return canHide && page && results
        ? getTotalCount(page) - results.placeCount - results.routeCount
        : 0;
}

export function useLocationSuggestions(prefix: string): NamedLocation[] {
    const { api, getLanguage } = useGuestServices();
    const query = { q: prefix, language: getLanguage(), limit: MAX_SUGGESTIONS };
    const isEnabled = useIsOnline() && prefix.length >= MIN_LOCATION_PREFIX_LENGTH;
    const { data } = useQuery({
        queryKey: ['geocode', query],
        queryFn: ({ signal }) => readData(api.GET('/geocode', { params: { query }, signal })),
        enabled: isEnabled,
        placeholderData: keepPreviousData,
        ...SILENT,
    });
    return isEnabled && data ? data.items : [];
}

export function useRecordSuggestions(query: ResultQuery & { keywords: string }): SearchResult[] {
    const { repository } = useGuestServices();
    const isEnabled = query.keywords.length >= MIN_RECORD_PREFIX_LENGTH;
    const { data } = useQuery({
        queryKey: ['searchSuggestions', query],
        queryFn: (context) =>
            readStoredFirst(repository, context, (source) =>
                readResultPage(source, query, {
                    cursors: FIRST_CURSORS,
                    limit: MAX_SUGGESTIONS,
                    signal: context.signal,
                }),
            ),
        enabled: isEnabled,
        placeholderData: keepPreviousData,
        ...SILENT,
    });
    return isEnabled && data ? mergeResultPages([data], query).slice(0, MAX_SUGGESTIONS) : [];
}
