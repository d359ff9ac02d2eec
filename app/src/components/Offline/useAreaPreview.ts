import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { readData } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { Bounds } from '../../domain/geometry';
import { useServices } from '../../providers/services';
import { useDebouncedValue } from '../../providers/useDebouncedValue';

const DEBOUNCE_MS = 200;

/** The counts and the suggested name of `bounds`. Null `bounds` request nothing. */
export function useAreaPreview(
    bounds: Bounds | null,
): UseQueryResult<Schemas['OfflineAreaPreview']> {
    const { api } = useServices();
    const bbox = useDebouncedValue(bounds?.join() ?? '', DEBOUNCE_MS);
    return useQuery({
        queryKey: ['offlineAreaPreview', bbox],
        queryFn: ({ signal }) =>
            readData(api.GET('/offline-areas/preview', { params: { query: { bbox } }, signal })),
        enabled: bbox !== '',
        placeholderData: keepPreviousData,
    });
}
