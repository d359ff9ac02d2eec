import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidatePlaceContent } from '../../providers/contentQueries';
import { useIsOnline, useObservable, useServices } from '../../providers/services';
import { useIsForeground } from '../../providers/useIsForeground';
import { useAppSelector } from '../../store/hooks';
import { useSavedLists } from '../Lists/useSavedLists';

const FLUSH_INTERVAL_MS = 30_000;

export function useAccountEffects(): void {
    const { session, outbox, getLanguage } = useServices();
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const language = useAppSelector(getLanguage);
    const isOnline = useIsOnline();
    const isForeground = useIsForeground();
    const hasWaitingItems = useObservable(outbox.items).some(({ errorCode }) => !errorCode);

    // Keeps the offline copy current for a user who never opens the Saved tab.
    useSavedLists();

    useEffect(() => {
        if (isForeground && isOnline) {
            // A failure leaves the work for the next run.
            session.synchronize().catch(() => undefined);
        }
    }, [session, isForeground, isOnline, language]);

    useEffect(() => {
        if (isForeground) {
            void outbox.flush();
        }
    }, [outbox, isForeground]);

    // A weak signal fails requests without ever reading as offline, so no reconnect follows.
    useEffect(() => {
        if (!hasWaitingItems || !isOnline || !isForeground) {
            return undefined;
        }
        const timer = setInterval(outbox.flush, FLUSH_INTERVAL_MS);
        return () => clearInterval(timer);
    }, [outbox, hasWaitingItems, isOnline, isForeground]);

    useEffect(
        () =>
            outbox.onDelivered(({ submission: { kind, place } }) =>
                kind === 'report' ? undefined : invalidatePlaceContent(queryClient, place.id),
            ),
        [outbox, queryClient],
    );
    useEffect(
        () => session.onAccountDeleted(() => void queryClient.invalidateQueries()),
        [session, queryClient],
    );

    useEffect(
        () => session.onExpired(() => navigation.navigate('SignIn', { reason: 'expired' })),
        [session, navigation],
    );
}
