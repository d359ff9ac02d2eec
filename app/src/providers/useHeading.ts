import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useGuestServices, useObservable } from './services';
import { useIsForeground } from './useIsForeground';

// The sensor reports many times a second; steps keep most reports from causing a render.
const HEADING_STEP = 5;

/** Returns where the device points while the screen is visible, or null when that is not known. */
export function useHeading({ isEnabled = true } = {}): number | null {
    const { location, locationPermission } = useGuestServices();
    const isGranted = useObservable(locationPermission) === 'granted';
    const isFocused = useIsFocused();
    const shouldWatch = useIsForeground() && isFocused && isGranted && isEnabled;
    const [heading, setHeading] = useState<number | null>(null);
    useEffect(
        () =>
            shouldWatch
                ? location.watchHeading((degrees) =>
                      setHeading((Math.round(degrees / HEADING_STEP) * HEADING_STEP) % 360),
                  )
                : undefined,
        [shouldWatch, location],
    );
    return shouldWatch ? heading : null;
}
