import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Dataset } from '../services/markers/markerService';
import { useGuestServices, useIsOnline, useObservable } from './services';

/** Checks the server for a new dataset on mount, on reconnect and on return to the app. */
export function useDatasetRefresh(): UseQueryResult<Dataset> {
    const { markers } = useGuestServices();
    return useQuery({
        queryKey: ['dataset'],
        queryFn: ({ signal }) => markers.refreshDataset(signal),
        enabled: useIsOnline(),
    });
}

/** Returns the stored dataset at once, also offline. Null until the first one has arrived. */
export function useDataset(): Dataset | null {
    useDatasetRefresh();
    return useObservable(useGuestServices().markers.dataset);
}
