import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useSyncExternalStore } from 'react';

import { type Fix, getFixIntervalMs, type Permission } from '../services/location';
import type { Unsubscribe } from '../services/observable';
import { useAppSelector } from '../store/hooks';
import { useGuestServices, useObservable } from './services';
import { useIsForeground } from './useIsForeground';

export type LocateResult = { status: 'located'; fix: Fix } | { status: 'denied' | 'unavailable' };

export interface UserLocation {
    permission: Permission;
    fix: Fix | null;
    /** Asks for the permission when needed, then for a current fix. */
    locate: () => Promise<LocateResult>;
}

function ignoreChanges(): Unsubscribe {
    return () => undefined;
}

/** With `isWatching`, GPS runs while the screen is visible and the permission is granted. */
export function useUserLocation({ isWatching = false } = {}): UserLocation {
    const { location, locationPermission, lastFix } = useGuestServices();
    const permission = useObservable(locationPermission);
    const isBatteryMode = useAppSelector((state) => state.preferences.isBatteryMode);
    const isFocused = useIsFocused();
    const isVisible = useIsForeground() && isFocused;
    // A covered screen or a locked phone does not render for each fix.
    const fix = useSyncExternalStore(
        isVisible ? lastFix.subscribe : ignoreChanges,
        lastFix.getValue,
    );

    // The permission can change in the system's settings while the app is in the background.
    useEffect(() => {
        if (isVisible) {
            void location.getPermission().then(locationPermission.setValue);
        }
    }, [isVisible, location, locationPermission]);

    const shouldWatch = isWatching && isVisible && permission === 'granted';
    useEffect(
        () =>
            shouldWatch
                ? location.watchFixes(getFixIntervalMs(isBatteryMode), lastFix.setValue)
                : undefined,
        [shouldWatch, isBatteryMode, location, lastFix],
    );

    const locate = useCallback(async (): Promise<LocateResult> => {
        locationPermission.setValue(await location.requestPermission());
        if (locationPermission.getValue() !== 'granted') {
            return { status: 'denied' };
        }
        try {
            const currentFix = await location.getCurrentFix();
            lastFix.setValue(currentFix);
            return { status: 'located', fix: currentFix };
        } catch {
            return { status: 'unavailable' };
        }
    }, [location, locationPermission, lastFix]);

    return { permission, fix: permission === 'granted' ? fix : null, locate };
}
