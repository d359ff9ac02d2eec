import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useGuestServices } from '../../providers/services';
import {
    readRecentQueries,
    type RecentQuery,
    writeRecentQueries,
} from '../../services/search/recentQueries';

const QUERY_KEY = ['recentQueries'];

export function useRecentQueries(): [RecentQuery[], (queries: RecentQuery[]) => void] {
    const { keyValues } = useGuestServices();
    const client = useQueryClient();
    const { data = [] } = useQuery({
        queryKey: QUERY_KEY,
        queryFn: () => readRecentQueries(keyValues),
    });

    function setRecentQueries(queries: RecentQuery[]): void {
        client.setQueryData(QUERY_KEY, queries);
        writeRecentQueries(keyValues, queries).catch(console.warn);
    }

    return [data, setRecentQueries];
}
