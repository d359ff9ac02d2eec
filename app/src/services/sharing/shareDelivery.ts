import { type ApiClient, readData } from '../../api/client';
import { ApiError } from '../../api/errors';
import type { Lifetime } from '../lifetime';
import { createRetryTimer } from '../retryTimer';
import { hasExpired, type Share, type ShareStore } from './shareStore';

const STOP_RETRY_DELAY_MS = 30_000;

interface Dependencies {
    api: ApiClient;
    lifetime: Lifetime;
    shareStore: ShareStore;
    /** Returns the signed-in user's shares that have `status`. */
    getShares(status: Share['status']): Share[];
    getTime(): number;
}

/** Sends what is pending. The server accepts repeats, so calls may overlap. They never reject. */
export interface ShareDelivery {
    sendStops(): Promise<void>;
    /** Sends the stops first, then the positions. */
    sendPending(): Promise<void>;
}

/** A 404 without the API's own code comes from a proxy and says nothing about the share. */
function isShareEndedError(error: unknown): boolean {
    return error instanceof ApiError && (error.status === 409 || error.code === 'not_found');
}

export function createShareDelivery(dependencies: Dependencies): ShareDelivery {
    const { api, lifetime, shareStore, getShares, getTime } = dependencies;
    const stopRequests = new Map<string, Promise<void>>();
    const retryTimer = createRetryTimer(lifetime, STOP_RETRY_DELAY_MS, sendStops);

    const removeShare = (token: string): Promise<void> =>
        shareStore.removeShares((share) => share.token === token);

    async function sendStop(token: string): Promise<void> {
        const isEnded = await readData(
            api.DELETE('/shares/{token}', { params: { path: { token } } }),
        ).then(() => true, isShareEndedError);
        if (isEnded) {
            await removeShare(token);
        }
    }

    /** A reconnect has several callers, which all wait for the same request. */
    function sendStopOnce({ token }: Share): Promise<void> {
        const request =
            stopRequests.get(token) ?? sendStop(token).finally(() => stopRequests.delete(token));
        stopRequests.set(token, request);
        return request;
    }

    async function sendStops(): Promise<void> {
        await Promise.all(getShares('stopping').map(sendStopOnce));
        retryTimer.cancel();
        // In weak coverage requests start to succeed again without any network event.
        if (getShares('stopping').length > 0) {
            retryTimer.schedule();
        }
    }

    async function sendPosition({ token, pendingPosition: body }: Share): Promise<void> {
        if (!body) {
            return;
        }
        try {
            await readData(
                api.PUT('/shares/{token}/position', { params: { path: { token } }, body }),
            );
            await shareStore.updateShare(token, ({ pendingPosition }) => ({
                lastUploadAt: getTime(),
                // A newer position may have arrived during the request.
                pendingPosition: pendingPosition === body ? null : pendingPosition,
            }));
        } catch (error) {
            if (isShareEndedError(error)) {
                await removeShare(token);
            }
        }
    }

    async function sendPending(): Promise<void> {
        // Offline no 409 arrives, and GPS must still go off when the time is up.
        await shareStore.removeShares((share) => hasExpired(share, getTime()));
        await sendStops();
        await Promise.all(getShares('sending').map(sendPosition));
    }

    return { sendStops, sendPending };
}
