import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { Position } from '../../domain/geometry';
import { useGuestServices, useIsOnline } from '../../providers/services';
import type { Directions, OriginSuggestion } from '../../services/directions/directionsService';

export const MIN_ORIGIN_TEXT_LENGTH = 2;
const DEBOUNCE_MS = 250;

/** Directions that have loaded stay available when the connection goes. */
export function useDirections(
    origin: Position | null,
    destination: Position,
): UseQueryResult<Directions> {
    const { directions } = useGuestServices();
    return useQuery({
        queryKey: ['directions', origin?.lat, origin?.lon, destination.lat, destination.lon],
        queryFn: origin
            ? ({ signal }) => directions.getDirections(origin, destination, signal)
            : skipToken,
        enabled: useIsOnline(),
        staleTime: Infinity,
    });
}

export function useOriginSuggestions(text: string): UseQueryResult<OriginSuggestion[]> {
    const { directions } = useGuestServices();
    const [debouncedText, setDebouncedText] = useState(text);
    useEffect(() => {
        const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_MS);
        return () => clearTimeout(timer);
    }, [text]);
    return useQuery({
        queryKey: ['originSuggestions', debouncedText],
        queryFn: ({ signal }) => directions.suggestOrigins(debouncedText, signal),
        enabled: debouncedText.length >= MIN_ORIGIN_TEXT_LENGTH,
        placeholderData: keepPreviousData,
        // The list shows its own Retry; a toast would lie under the keyboard.
        meta: { isSilent: true },
    });
}
