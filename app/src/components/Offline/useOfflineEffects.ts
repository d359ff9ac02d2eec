import { findFocusedRoute, useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfflineArea } from '../../domain/offline/area';
import { useIsOnline, useServices } from '../../providers/services';
import { useToast } from '../../providers/toasts';
import { useAreaSynchronization } from './useAreas';

/** Starts the downloads, which the headless location task must not, and announces each success. */
export function useOfflineEffects(): void {
    const { offlineAreas, playHaptic } = useServices();
    const { t } = useTranslation('offline');
    const navigation = useNavigation();
    const showToast = useToast();
    const queryClient = useQueryClient();
    const isOnline = useIsOnline();
    useAreaSynchronization();

    useEffect(() => {
        offlineAreas.start().catch(console.warn);
    }, [offlineAreas]);

    // What failed while the connection was dying may be in an area.
    useEffect(() => {
        if (!isOnline) {
            void queryClient.invalidateQueries({ predicate: ({ state }) => state.error !== null });
        }
    }, [isOnline, queryClient]);

    const announceReady = useEffectEvent(({ name }: OfflineArea) => {
        playHaptic('success');
        // On the Offline tab the card says it, and a toast would cover Add area.
        const state = navigation.getState();
        if (!state || findFocusedRoute(state)?.name !== 'Offline') {
            showToast({ message: t('readyToast', { name }) });
        }
    });
    useEffect(() => {
        let downloadingId: string | undefined;
        return offlineAreas.areas.subscribe((areas) => {
            const readyArea = areas.find(({ id, download }) => id === downloadingId && !download);
            downloadingId = areas.find(({ download }) => download?.state === 'downloading')?.id;
            if (readyArea) {
                announceReady(readyArea);
            }
        });
    }, [offlineAreas]);
}
