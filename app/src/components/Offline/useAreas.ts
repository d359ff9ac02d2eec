import { type QueryClient, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { isAreaUsable, type OfflineArea } from '../../domain/offline/area';
import { useIsOnline, useObservable, useServices } from '../../providers/services';
import { useCurrentUser } from '../../providers/session';

const SYNCHRONIZATION_KEY = ['offlineAreas'];

/** The signed-in user's areas, on this phone or not. */
export function useAccountAreas(): OfflineArea[] {
    const areas = useObservable(useServices().offlineAreas.areas);
    const uid = useCurrentUser()?.uid;
    return areas.filter(({ ownerId }) => ownerId === uid);
}

/** The areas that open offline. They need no session. */
export function useUsableAreas(): OfflineArea[] {
    const areas = useObservable(useServices().offlineAreas.areas);
    return useMemo(() => areas.filter(isAreaUsable), [areas]);
}

/** Synchronizes with the server after sign-in, on reconnect and on return to the app. */
export function useAreaSynchronization(): UseQueryResult<null> {
    const { offlineAreas, session } = useServices();
    const uid = useCurrentUser()?.uid;
    const isExpired = useObservable(session.isExpired);
    return useQuery({
        queryKey: [...SYNCHRONIZATION_KEY, uid],
        queryFn: () => offlineAreas.synchronize().then(() => null),
        enabled: useIsOnline() && uid !== undefined && !isExpired,
        meta: { isSilent: true },
    });
}

/** A synchronization that is under way may have read the areas already, so another follows it. */
export async function resynchronizeAreas(queryClient: QueryClient): Promise<void> {
    const filters = { queryKey: SYNCHRONIZATION_KEY, type: 'active' } as const;
    const options = { cancelRefetch: false };
    await queryClient.refetchQueries({ ...filters, fetchStatus: 'fetching' }, options);
    await queryClient.refetchQueries(filters, options);
}
