import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Position } from '../../domain/geometry';
import { useGuestServices, useIsOnline } from '../../providers/services';
import { useDebouncedValue } from '../../providers/useDebouncedValue';
import type { Directions, OriginSuggestion } from '../../services/directions/directionsService';
import { useAppSelector } from '../../store/hooks';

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
    const { directions, getLanguage } = useGuestServices();
    const language = useAppSelector(getLanguage);
    const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
    return useQuery({
        queryKey: ['originSuggestions', debouncedText, language],
        queryFn: ({ signal }) => directions.suggestOrigins(debouncedText, language, signal),
        enabled: debouncedText.length >= MIN_ORIGIN_TEXT_LENGTH,
        placeholderData: keepPreviousData,
        // The list shows its own Retry; a toast would lie under the keyboard.
        meta: { isSilent: true },
    });
}
