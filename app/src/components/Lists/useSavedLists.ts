import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useObservable, useServices } from '../../providers/services';
import { useCanReachAccount, useCurrentUser } from '../../providers/session';
import type { SavedList } from '../../services/lists/listService';

interface SavedLists {
    lists: readonly SavedList[];
    refresh: UseQueryResult<null>;
}

/** Returns the stored lists at once, and refreshes them when the server can be reached. */
export function useSavedLists(): SavedLists {
    const { savedLists } = useServices();
    const refresh = useQuery({
        queryKey: ['savedLists', useCurrentUser()?.uid],
        queryFn: () => savedLists.refreshLists().then(() => null),
        enabled: useCanReachAccount(),
        meta: { isSilent: true },
    });
    return { lists: useObservable(savedLists.lists), refresh };
}
