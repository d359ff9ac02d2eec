import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PlaceDetail, RouteDetail } from '../api/types';
import { useGuestServices } from './services';

export function usePlace(id: string): UseQueryResult<PlaceDetail> {
    const { repository } = useGuestServices();
    return useQuery({
        queryKey: ['place', id],
        queryFn: ({ signal }) => repository.getPlace(id, signal),
    });
}

export function useRouteDetail(id: string): UseQueryResult<RouteDetail> {
    const { repository } = useGuestServices();
    return useQuery({
        queryKey: ['route', id],
        queryFn: ({ signal }) => repository.getRoute(id, signal),
    });
}
