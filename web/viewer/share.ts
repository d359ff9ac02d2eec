import type { Schemas } from '@tuvalle/app/src/api/types';
import type { Position } from '@tuvalle/app/src/domain/geometry';

export type ShareView = Schemas['ShareView'];
export type Status = 'live' | 'stale' | 'reconnecting' | 'waiting' | 'ended';

export interface SharedFix extends Position {
    accuracyM: number | null;
    timestamp: number;
}

// Battery mode uploads every 5 minutes, so this allows for one missed upload.
const STALE_AFTER_MS = 11 * 60_000;

/** Checks the expiry too, because a page that is offline gets no message about it. */
export function hasEnded({ state, expiresAt }: ShareView, now: number): boolean {
    return state !== 'active' || (expiresAt !== null && Date.parse(expiresAt) <= now);
}

export function getFix({ lastLat, lastLon, lastAt, accuracyM }: ShareView): SharedFix | null {
    return lastLat === null || lastLon === null || lastAt === null
        ? null
        : { lat: lastLat, lon: lastLon, accuracyM, timestamp: Date.parse(lastAt) };
}

export function getStatus(share: ShareView, isConnected: boolean, now: number): Status {
    if (hasEnded(share, now)) {
        return 'ended';
    }
    if (!isConnected) {
        return 'reconnecting';
    }
    const fix = getFix(share);
    if (!fix) {
        return 'waiting';
    }
    return now - fix.timestamp > STALE_AFTER_MS ? 'stale' : 'live';
}
