import { useQuery } from '@tanstack/react-query';

import { readData } from '../../api/client';
import { ignoreStatus } from '../../api/ignoreStatus';
import { type OutboxItemOf, selectPlaceItems } from '../../domain/submissions';
import { getContentQueryKey, type Review } from '../../providers/contentQueries';
import { useObservable, useServices } from '../../providers/services';
import { useCanReachAccount, useCurrentUser } from '../../providers/session';

interface OwnReview {
    /** Undefined while it is not known whether the server has one. */
    posted: Review | null | undefined;
    /** Replaces `posted` once it is sent. */
    queued: OutboxItemOf<'review'> | undefined;
}

export function useOwnReview(id: string): OwnReview {
    const { api, outbox } = useServices();
    const uid = useCurrentUser()?.uid ?? '';
    const { data: posted } = useQuery({
        queryKey: getContentQueryKey(id, 'ownReview', uid),
        queryFn: ({ signal }) =>
            readData(api.GET('/places/{id}/review', { params: { path: { id } }, signal })).catch(
                ignoreStatus(404),
            ),
        enabled: useCanReachAccount(),
        meta: { isSilent: true },
    });
    return { posted, queued: selectPlaceItems(useObservable(outbox.items), 'review', id).at(0) };
}
