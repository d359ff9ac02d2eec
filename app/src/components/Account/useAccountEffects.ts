import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { invalidatePlaceContent } from '../../providers/contentQueries';
import { useIsOnline, useObservable, useServices } from '../../providers/services';
import { useIsForeground } from '../../providers/useIsForeground';
import { useAppSelector } from '../../store/hooks';
import { useSavedLists } from '../Lists/useSavedLists';

const FIRST_RETRY_DELAY_MS = 15_000;
const MAX_RETRY_DELAY_MS = 240_000;

export function useAccountEffects(): void {
    const { session, outbox, getLanguage } = useServices();
    const navigation = useNavigation();
    const queryClient = useQueryClient();
    const language = useAppSelector(getLanguage);
    const isOnline = useIsOnline();
    const isForeground = useIsForeground();
    const waitingCount = useObservable(outbox.items).filter(({ errorCode }) => !errorCode).length;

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
        if (waitingCount === 0 || !isOnline || !isForeground) {
            return undefined;
        }
        let timer: ReturnType<typeof setTimeout>;
        function scheduleFlush(delayMs: number): void {
            timer = setTimeout(() => {
                void outbox.flush();
                scheduleFlush(Math.min(2 * delayMs, MAX_RETRY_DELAY_MS));
            }, delayMs);
        }
        scheduleFlush(FIRST_RETRY_DELAY_MS);
        return () => clearTimeout(timer);
    }, [outbox, waitingCount, isOnline, isForeground]);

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
