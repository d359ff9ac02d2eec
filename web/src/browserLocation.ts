import type { Fix, LocationAdapter, Permission } from '@tuvalle/app/src/services/location';

const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 30_000, maximumAge: 10_000 };
const PERMISSIONS: Record<PermissionState, Permission> = {
    granted: 'granted',
    prompt: 'undetermined',
    denied: 'blocked',
};

function toFix({ coords, timestamp }: GeolocationPosition): Fix {
    return {
        lat: coords.latitude,
        lon: coords.longitude,
        accuracyM: coords.accuracy,
        course: null,
        timestamp,
    };
}

function getCurrentFix(): Promise<Fix> {
    return new Promise((resolve, reject) =>
        navigator.geolocation.getCurrentPosition(
            (position) => resolve(toFix(position)),
            reject,
            POSITION_OPTIONS,
        ),
    );
}

export const browserLocation: LocationAdapter = {
    getPermission: async () =>
        PERMISSIONS[(await navigator.permissions.query({ name: 'geolocation' })).state],
    // A browser asks for the permission only when a page requests a position.
    requestPermission: () =>
        getCurrentFix().then(
            () => 'granted',
            (error: GeolocationPositionError) =>
                error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted',
        ),
    getCurrentFix,
    watchFixes: (_intervalMs, listener) => {
        const watchId = navigator.geolocation.watchPosition(
            (position) => listener(toFix(position)),
            null,
            POSITION_OPTIONS,
        );
        return () => navigator.geolocation.clearWatch(watchId);
    },
    // Browsers give no compass heading that is true across devices.
    watchHeading: () => () => undefined,
};
