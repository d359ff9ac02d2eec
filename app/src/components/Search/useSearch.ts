import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EMPTY_FILTERS } from '../../domain/filters';
import { FINLAND_BOUNDS, getBoundsCenter, type Position } from '../../domain/geometry';
import { useGuestServices } from '../../providers/services';
import { useUserLocation } from '../../providers/useUserLocation';
import {
    buildNearFilter,
    EMPTY_INTERPRETATION,
    getRepeatableFilters,
    type Interpretation,
    interpretQuery,
    type NamedLocation,
} from '../../services/search/interpretation';
import { addRecentQuery } from '../../services/search/recentQueries';
import { updateFilters } from '../../store/filters';
import { useRecentQueries } from './useRecentQueries';

export interface SortOrigin extends Position {
    isUser: boolean;
}

export interface Search extends Interpretation {
    text: string;
    locateFailure: 'denied' | 'unavailable' | null;
    /** Orders the results when no location is named. Fixed, so that walking does not reload them. */
    sortOrigin: SortOrigin;
}

export interface SearchControls {
    /** Null until a query is submitted. */
    search: Search | null;
    isPending: boolean;
    /** `location` replaces the one that `text` names, which may have namesakes. */
    submitQuery: (text: string, location?: NamedLocation) => void;
    /** Lists what the current filters select. */
    browseFilters: () => void;
    updateSearch: (changes: Partial<Search>) => void;
    clearSearch: () => void;
    getSortOrigin: () => SortOrigin;
}

/** The parser may have taken a suggested name for keywords or for an unknown word. */
function omitLocationName(search: Search, { name }: NamedLocation): Partial<Search> {
    return {
        keywords: search.keywords?.includes(name) ? null : search.keywords,
        unknownWords: search.unknownWords.filter((word) => !name.includes(word)),
        unresolvedLocation: null,
    };
}

export function useSearch(): SearchControls {
    const services = useGuestServices();
    const { store, getTime } = services;
    const { t } = useTranslation('search');
    const { fix, locate } = useUserLocation();
    const [recentQueries, updateRecentQueries] = useRecentQueries();
    const [search, setSearch] = useState<Search | null>(null);

    function getSortOrigin(): SortOrigin {
        const mapCenter = store.getState().camera?.center ?? getBoundsCenter(FINLAND_BOUNDS);
        const { lat, lon } = fix ?? mapCenter;
        return { lat, lon, isUser: fix !== null };
    }

    function createSearch(text: string, interpretation: Interpretation): Search {
        return { ...interpretation, text, locateFailure: null, sortOrigin: getSortOrigin() };
    }

    async function resolveUserLocation(parsed: Search, radiusKm: number): Promise<Search> {
        const result = await locate();
        if (result.status !== 'located') {
            return { ...parsed, locateFailure: result.status };
        }
        const { lat, lon } = result.fix;
        const near = { name: t('myLocation'), lat, lon, radiusKm };
        return {
            ...parsed,
            filters: { ...EMPTY_FILTERS, ...parsed.filters, near },
            sortOrigin: { lat, lon, isUser: true },
        };
    }

    const mutation = useMutation({
        mutationFn: async (text: string) => {
            const parsed = createSearch(text, await interpretQuery(services, text, recentQueries));
            const { userRadiusKm } = parsed;
            return userRadiusKm === null ? parsed : resolveUserLocation(parsed, userRadiusKm);
        },
    });

    function submitQuery(text: string, location?: NamedLocation): void {
        // The callback of `mutate` runs for the latest call only, so a slow answer is dropped.
        mutation.mutate(text, {
            onSuccess: (result) => {
                const parsedFilters = getRepeatableFilters(result);
                updateRecentQueries((queries) =>
                    addRecentQuery(queries, { text, parsedFilters, at: getTime() }),
                );
                store.dispatch(updateFilters(result.filters ?? {}));
                if (location) {
                    const radiusKm = result.filters?.near?.radiusKm ?? location.radiusKm;
                    const near = buildNearFilter({ ...location, radiusKm });
                    store.dispatch(updateFilters({ near }));
                }
                setSearch(location ? { ...result, ...omitLocationName(result, location) } : result);
            },
        });
    }

    return {
        search,
        isPending: mutation.isPending,
        submitQuery,
        getSortOrigin,
        browseFilters: () => setSearch(search ?? createSearch('', EMPTY_INTERPRETATION)),
        updateSearch: (changes) => setSearch((current) => current && { ...current, ...changes }),
        clearSearch: () => {
            mutation.reset();
            setSearch(null);
            if (search?.filters) {
                store.dispatch(updateFilters(EMPTY_FILTERS));
            }
        },
    };
}
