import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useObservable, useServices } from '../../providers/services';
import { useAppSelector } from '../../store/hooks';

const DIMMED_BRIGHTNESS = 0.2;

/** Dims the screen in battery mode, until it is left, covered, crashed or sent to the background. */
export function useDimmedScreen(): void {
    const { brightness, isForeground } = useServices();
    const isBatteryMode = useAppSelector((state) => state.preferences.isBatteryMode);
    const isFocused = useIsFocused();
    const shouldDim = useObservable(isForeground) && isFocused && isBatteryMode;
    useEffect(() => {
        if (!shouldDim) {
            return undefined;
        }
        void brightness.dim(DIMMED_BRIGHTNESS);
        return () => void brightness.restore();
    }, [shouldDim, brightness]);
}
