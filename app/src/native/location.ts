import * as Location from 'expo-location';

import type { Fix, LocationAdapter, Permission } from '../services/location';
import type { Unsubscribe } from '../services/observable';

const FIX_TIMEOUT_MS = 30_000;

export function toPermission({
    granted,
    status,
    canAskAgain,
}: Location.PermissionResponse): Permission {
    if (granted) {
        return 'granted';
    }
    if (status === Location.PermissionStatus.UNDETERMINED) {
        return 'undetermined';
    }
    return canAskAgain ? 'denied' : 'blocked';
}

export function toFix({ coords, timestamp }: Location.LocationObject): Fix {
    // iOS reports an unknown course as -1; Android reports it as 0 with no speed.
    const isMoving = (coords.speed ?? 0) > 0 && (coords.heading ?? -1) >= 0;
    return {
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyM: coords.accuracy,
        course: isMoving ? coords.heading : null,
        timestamp,
    };
}

/** A watch that cannot start, as when location services are off, reports nothing. */
function toUnsubscribe(started: Promise<Location.LocationSubscription>): Unsubscribe {
    const subscription = started.catch(() => null);
    return () => void subscription.then((active) => active?.remove());
}

async function requestFix(): Promise<Fix> {
    const location = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        // With only GPS on, Android would ask for network location and reject when it is refused.
        mayShowUserSettingsDialog: !(await Location.hasServicesEnabledAsync()),
    });
    return toFix(location);
}

export const locationAdapter: LocationAdapter = {
    getPermission: () => Location.getForegroundPermissionsAsync().then(toPermission),
    requestPermission: () => Location.requestForegroundPermissionsAsync().then(toPermission),
    // expo-location has no timeout, and waits for as long as the sky is blocked.
    getCurrentFix: () =>
        new Promise((resolve, reject) => {
            const timer = setTimeout(
                () => reject(new Error(`No location fix within ${FIX_TIMEOUT_MS} ms`)),
                FIX_TIMEOUT_MS,
            );
            requestFix()
                .then(resolve, reject)
                .finally(() => clearTimeout(timer));
        }),
    watchFixes: (intervalMs, listener) =>
        toUnsubscribe(
            Location.watchPositionAsync(
                {
                    accuracy: Location.Accuracy.High,
                    timeInterval: intervalMs,
                    distanceInterval: 0,
                    mayShowUserSettingsDialog: false,
                },
                (location) => listener(toFix(location)),
            ),
        ),
    watchHeading: (listener) =>
        toUnsubscribe(
            Location.watchHeadingAsync(({ trueHeading, magHeading }) =>
                listener(trueHeading >= 0 ? trueHeading : magHeading),
            ),
        ),
};
