import {
    type QueryClient,
    type QueryKey,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query';

import type { PlaceDetail, RouteDetail } from '../api/types';
import {
    type MapRepository,
    recoverFromStorage,
    type SourceRead,
} from '../services/repository/mapRepository';
import { useGuestServices } from './services';

// A good connection answers sooner, so its screens do not render twice.
const STORED_DATA_DELAY_MS = 250;

interface QueryContext {
    client: QueryClient;
    queryKey: QueryKey;
    pageParam?: unknown;
}

/**
 * The body of a `queryFn` that reads the repository. While the network has not answered, the
 * query shows what `read` finds in the offline areas, so a silent connection leaves no spinner.
 */
export async function readStoredFirst<Data>(
    repository: MapRepository,
    context: QueryContext,
    read: SourceRead<Data>,
): Promise<Data> {
    const { client, queryKey, pageParam } = context;
    const hasData = (): boolean => client.getQueryData(queryKey) !== undefined;

    async function showStoredData(): Promise<void> {
        const data = hasData() ? undefined : await repository.readStored(read);
        if (data !== undefined && !hasData()) {
            const isPaged = 'pageParam' in context;
            // `updatedAt` 0 keeps the data stale, in case the request is cancelled.
            client.setQueryData(
                queryKey,
                isPaged ? { pages: [data], pageParams: [pageParam] } : data,
                { updatedAt: 0 },
            );
        }
    }

    const timer = setTimeout(() => void showStoredData(), STORED_DATA_DELAY_MS);
    try {
        return await read(repository);
    } catch (error) {
        // One of several calls can fail for want of stored records while the others have some.
        return await recoverFromStorage(repository, read, error);
    } finally {
        clearTimeout(timer);
    }
}

export function usePlace(id: string): UseQueryResult<PlaceDetail> {
    const { repository } = useGuestServices();
    return useQuery({
        queryKey: ['place', id],
        queryFn: (context) =>
            readStoredFirst(repository, context, (source) => source.getPlace(id, context.signal)),
    });
}

export function useRouteDetail(id: string): UseQueryResult<RouteDetail> {
    const { repository } = useGuestServices();
    return useQuery({
        queryKey: ['route', id],
        queryFn: (context) =>
            readStoredFirst(repository, context, (source) => source.getRoute(id, context.signal)),
    });
}
