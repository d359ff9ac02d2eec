import type { Position } from '../domain/geometry';
import type { Unsubscribe } from './observable';

/** `denied` can be asked again; `blocked` changes only in the system's settings. */
export type Permission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export interface Fix extends Position {
    accuracyM: number | null;
    /** The direction of travel in degrees clockwise from north. */
    course: number | null;
    /** Milliseconds since the epoch. */
    timestamp: number;
}

/** Location while the app is in the foreground. */
export interface LocationAdapter {
    getPermission(): Promise<Permission>;
    requestPermission(): Promise<Permission>;
    /** Rejects when location services are off or no fix arrives. */
    getCurrentFix(): Promise<Fix>;
    watchFixes(intervalMs: number, listener: (fix: Fix) => void): Unsubscribe;
    /** Reports where the device points, in degrees clockwise from north. */
    watchHeading(listener: (heading: number) => void): Unsubscribe;
}

export function getFixIntervalMs(isBatteryMode: boolean): number {
    return isBatteryMode ? 30_000 : 2_000;
}
