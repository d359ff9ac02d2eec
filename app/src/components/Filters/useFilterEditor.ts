import { useDispatch } from 'react-redux';

import type { Filters } from '../../domain/filters';
import { useGuestServices } from '../../providers/services';
import { updateFilters } from '../../store/filters';
import { useAppSelector } from '../../store/hooks';

/** Returns the filters and a function that changes them with haptic feedback. */
export function useFilterEditor(): [Filters, (change: Partial<Filters>) => void] {
    const dispatch = useDispatch();
    const { playHaptic } = useGuestServices();
    const filters = useAppSelector((state) => state.filters);
    return [
        filters,
        (change) => {
            playHaptic('selection');
            dispatch(updateFilters(change));
        },
    ];
}
