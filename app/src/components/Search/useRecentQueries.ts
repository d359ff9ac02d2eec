import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useGuestServices } from '../../providers/services';
import {
    readRecentQueries,
    type RecentQuery,
    writeRecentQueries,
} from '../../services/search/recentQueries';

type UpdateRecentQueries = (update: (queries: RecentQuery[]) => RecentQuery[]) => void;

export function useRecentQueries(): [RecentQuery[], UpdateRecentQueries] {
    const { keyValues } = useGuestServices();
    const client = useQueryClient();
    const options = {
        queryKey: ['recentQueries'],
        queryFn: () => readRecentQueries(keyValues),
        staleTime: Infinity,
    };
    const { data = [] } = useQuery(options);

    // Waits for the stored list, which a query submitted right after launch would overwrite.
    const updateRecentQueries: UpdateRecentQueries = (update) => {
        client
            .ensureQueryData(options)
            .then((storedQueries) => {
                const queries = update(storedQueries);
                client.setQueryData(options.queryKey, queries);
                return writeRecentQueries(keyValues, queries);
            })
            .catch(console.warn);
    };

    return [data, updateRecentQueries];
}
