import {
    keepPreviousData,
    useQueries,
    useQuery,
    type UseQueryOptions,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { MarkerGroup } from '../../domain/markers/clustering';
import { getMarkerKey, type Marker } from '../../domain/markers/tile';
import { readStoredFirst } from '../../providers/mapQueries';
import { useGuestServices, useObservable } from '../../providers/services';
import type { RecordSummary } from '../Record/RecordRow';

export const LIST_PAGE_SIZE = 50;
/** The most ids that `GET /markers/records` accepts. More labels would not fit on a screen. */
const MAX_LABEL_COUNT = 200;
const MIN_LABEL_ZOOM = 10;

/** Keyed by `getMarkerKey`. */
export type RecordsByMarker = Readonly<Record<string, RecordSummary | undefined>>;

const NO_RECORDS: RecordsByMarker = {};

function useRecordQueryBuilder(): (markers: Marker[]) => UseQueryOptions<RecordsByMarker> {
    const { repository, markers: markerService } = useGuestServices();
    const version = useObservable(markerService.dataset)?.version;
    return (markers) => {
        const ids = {
            placeId: markers.flatMap(({ id, routeType }) => (routeType ? [] : [id])).sort(),
            routeId: markers.flatMap(({ id, routeType }) => (routeType ? [id] : [])).sort(),
        };
        return {
            queryKey: ['markerRecords', version, ids],
            queryFn: (context) =>
                readStoredFirst(repository, context, async (source) => {
                    const { places, routes } = await source.getMarkerRecords(ids, context.signal);
                    return Object.fromEntries(
                        [...places, ...routes].map((record) => [
                            getMarkerKey({
                                id: record.id,
                                routeType: 'type' in record ? record.type : null,
                            }),
                            record,
                        ]),
                    );
                }),
        };
    };
}

/** Loads the names of the individual markers among `groups`, once the map is close enough. */
export function useLabelRecords(groups: readonly MarkerGroup[], zoom: number): RecordsByMarker {
    const buildQuery = useRecordQueryBuilder();
    const isClose = zoom >= MIN_LABEL_ZOOM;
    const markers = useMemo(
        () => groups.flatMap(({ marker }) => marker ?? []).slice(0, MAX_LABEL_COUNT),
        [groups],
    );
    const { data } = useQuery({
        ...buildQuery(markers),
        enabled: isClose && markers.length > 0,
        placeholderData: keepPreviousData,
        meta: { isSilent: true },
    });
    return (isClose && data) || NO_RECORDS;
}

function mergePages(pages: UseQueryResult<RecordsByMarker>[]): RecordsByMarker {
    return Object.assign({}, ...pages.map(({ data }) => data));
}

/** Loads the list rows of `markers` a page at a time, so a longer list reuses its first pages. */
export function useListRecords(markers: readonly Marker[]): RecordsByMarker {
    const buildQuery = useRecordQueryBuilder();
    const queries = Array.from({ length: Math.ceil(markers.length / LIST_PAGE_SIZE) }, (_, page) =>
        buildQuery(markers.slice(page * LIST_PAGE_SIZE, (page + 1) * LIST_PAGE_SIZE)),
    );
    return useQueries({ queries, combine: mergePages });
}
