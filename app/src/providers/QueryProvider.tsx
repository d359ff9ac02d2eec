import { focusManager, QueryCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';

import { isTransientError } from '../api/errors';
import { getErrorMessage } from '../i18n/errorMessage';
import { createI18n } from '../i18n/i18n';
import { useGuestServices } from './services';
import { useToast } from './toasts';
import { useIsForeground } from './useIsForeground';

const STALE_TIME_MS = 60_000;

/** Retries a failed query once, then offers Retry in a toast unless `meta.isSilent` is set. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
    const { network, getLanguage } = useGuestServices();
    const showToast = useToast();
    const isForeground = useIsForeground();

    const [client] = useState(() => {
        const canRetry = (error: unknown): boolean =>
            isTransientError(error) && network.getValue().isOnline;
        const queryClient: QueryClient = new QueryClient({
            queryCache: new QueryCache({
                onError: (error, query) => {
                    if (canRetry(error) && !query.meta?.isSilent) {
                        const i18n = createI18n(getLanguage());
                        showToast({
                            message: getErrorMessage(i18n, error),
                            action: {
                                label: i18n.t('retry'),
                                onPress: () => refetchFailed(queryClient),
                            },
                        });
                    }
                },
            }),
            defaultOptions: {
                // Queries run offline too, because the repository answers from stored data.
                queries: {
                    networkMode: 'always',
                    staleTime: STALE_TIME_MS,
                    retry: (failureCount, error) => failureCount < 1 && canRetry(error),
                },
                mutations: { networkMode: 'always' },
            },
        });
        return queryClient;
    });

    useEffect(() => focusManager.setFocused(isForeground), [isForeground]);
    useEffect(() => {
        let wasOnline = network.getValue().isOnline;
        return network.subscribe(({ isOnline }) => {
            if (isOnline && !wasOnline) {
                // Invalidating alone would not restart a first fetch that began offline.
                void client.cancelQueries().then(() => client.invalidateQueries());
            }
            wasOnline = isOnline;
        });
    }, [client, network]);

    return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

function refetchFailed(client: QueryClient): void {
    void client.refetchQueries({
        type: 'active',
        predicate: ({ state }) => state.status === 'error',
    });
}
