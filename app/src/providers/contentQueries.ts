import {
    type InfiniteData,
    type QueryClient,
    useInfiniteQuery,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { readData } from '../api/client';
import type { Page, Schemas } from '../api/types';
import { useGuestServices } from './services';

export type Review = Schemas['ReviewOutput'];
export type Photo = Schemas['PhotoOutput'];

const PAGE_SIZE = 20;
const PAGING = {
    initialPageParam: '0',
    getNextPageParam: ({ nextCursor }: Page<unknown>) => nextCursor,
    // Each section shows its own failure, with Retry.
    meta: { isSilent: true },
};

export function getContentQueryKey(placeId: string, ...parts: string[]): string[] {
    return ['placeContent', placeId, ...parts];
}

export function useReviews(
    id: string,
): UseInfiniteQueryResult<InfiniteData<Schemas['ReviewPage']>> {
    const { api } = useGuestServices();
    return useInfiniteQuery({
        ...PAGING,
        queryKey: getContentQueryKey(id, 'reviews'),
        queryFn: ({ pageParam: cursor, signal }) => {
            const params = { path: { id }, query: { cursor, limit: PAGE_SIZE } };
            return readData(api.GET('/places/{id}/reviews', { params, signal }));
        },
    });
}

export function usePhotos(id: string): UseInfiniteQueryResult<InfiniteData<Page<Photo>>> {
    const { api } = useGuestServices();
    return useInfiniteQuery({
        ...PAGING,
        queryKey: getContentQueryKey(id, 'photos'),
        queryFn: ({ pageParam: cursor, signal }) => {
            const params = { path: { id }, query: { cursor, limit: PAGE_SIZE } };
            return readData(api.GET('/places/{id}/photos', { params, signal }));
        },
    });
}

/** Joins the pages. An item that a newer one has pushed onto the next page appears once. */
export function joinPages<Item extends { id: string }>(data?: InfiniteData<Page<Item>>): Item[] {
    const items = data?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(items.map((item) => [item.id, item])).values()];
}

/** Resolves when the place's rating, reviews and photos that are on screen have reloaded. */
export async function invalidatePlaceContent(client: QueryClient, placeId: string): Promise<void> {
    const queryKeys = [getContentQueryKey(placeId), ['place', placeId]];
    await Promise.all(
        queryKeys.map(async (queryKey) => {
            // Invalidation alone would accept a first load that began before the change.
            await client.cancelQueries({ queryKey });
            await client.invalidateQueries({ queryKey });
        }),
    );
}
