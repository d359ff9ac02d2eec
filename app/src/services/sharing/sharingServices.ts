import { readData } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { AccountServices } from '../account/accountServices';
import type { CoreServices } from '../coreServices';
import type { Fix } from '../location';
import { createObservable, type Observable } from '../observable';
import type { TrackingAdapters, TrackingServices } from '../tracking/trackingServices';
import { createShareDelivery } from './shareDelivery';
import { createShareStore, type Share } from './shareStore';
import { connectShareTracking } from './shareTracking';

export type ShareDuration = Schemas['ShareInput']['durationHours'];

export interface SharingService {
    /** The signed-in user's shares, newest first. */
    shares: Observable<Share[]>;
    restored: Promise<void>;
    /** Needs the sharing permission and a connection. */
    startShare(durationHours: ShareDuration, label: string): Promise<void>;
    /** Ends uploads at once. Resolves to false when the link stays open until a later retry. */
    stopShare(token: string): Promise<boolean>;
    /** Learns of the shares that were started or stopped on another phone. */
    refreshShares(): Promise<void>;
}

export interface SharingServices {
    sharing: SharingService;
}

/** After a sign-out the phone could no longer close the link. */
class ShareStillOpenError extends Error {
    constructor(readonly code: 'share_still_open' | 'share_session_expired') {
        super('The server has not confirmed every stop');
    }
}

function toRemoteShare(share: Schemas['OwnedShare'], ownerUid: string): Share {
    return {
        token: share.token,
        url: share.url,
        label: share.label,
        ownerUid,
        status: 'remote',
        expiresAt: share.expiresAt ? Date.parse(share.expiresAt) : null,
        lastUploadAt: share.lastAt ? Date.parse(share.lastAt) : null,
        pendingPosition: null,
    };
}

export function createSharingServices(
    dependencies: CoreServices & AccountServices & TrackingAdapters & TrackingServices,
): SharingServices {
    const { api, session, outbox, network, isForeground, location, lifetime, getTime } =
        dependencies;
    const shareStore = createShareStore(dependencies.keyValues);
    const shares = createObservable<Share[]>([]);
    const isSending = createObservable(false);
    const getShares = (status: Share['status']): Share[] =>
        shares.getValue().filter((share) => share.status === status);
    const delivery = createShareDelivery({ api, lifetime, shareStore, getShares, getTime });
    const restored = Promise.all([
        shareStore.restored,
        session.restored,
        dependencies.storeRestored,
    ]).then(selectUserShares);

    function selectUserShares(): void {
        const uid = session.user.getValue()?.uid;
        shares.setValue(shareStore.getValue().filter(({ ownerUid }) => ownerUid === uid));
        isSending.setValue(getShares('sending').length > 0);
    }

    async function handleFix({ lat, lon, accuracyM, timestamp }: Fix): Promise<void> {
        const battery = await dependencies.readBattery().catch(() => null);
        const pendingPosition = {
            lat,
            lon,
            recordedAt: new Date(timestamp).toISOString(),
            // iOS reports an unknown accuracy as a negative number.
            accuracyM: accuracyM !== null && accuracyM >= 0 ? accuracyM : null,
            batteryLevel: battery?.level ?? null,
        };
        await Promise.all(
            getShares('sending').map(({ token }) =>
                shareStore.updateShare(token, () => ({ pendingPosition })),
            ),
        );
        await delivery.sendPending();
    }

    async function startShare(durationHours: ShareDuration, label: string): Promise<void> {
        await restored;
        const { uid } = session.user.getValue()!;
        await delivery.sendStops();
        const created = await readData(api.POST('/shares', { body: { durationHours, label } }));
        const share: Share = {
            ...toRemoteShare(created, uid),
            status: 'sending',
            // Counted on the phone's clock, which need not agree with the server's.
            expiresAt: durationHours && getTime() + durationHours * 3_600_000,
        };
        await shareStore.updateShares((current) => [
            share,
            ...current.filter(({ token }) => token !== share.token),
        ]);
        // Without a GPS signal the location task delivers the first position later.
        location.getCurrentFix().then(handleFix, () => {});
    }

    function markStopping(token: string): Promise<void> {
        return shareStore.updateShare(token, () => ({ status: 'stopping', pendingPosition: null }));
    }

    async function stopShare(token: string): Promise<boolean> {
        await markStopping(token);
        await delivery.sendStops();
        return !shares.getValue().some((share) => share.token === token);
    }

    async function refreshShares(): Promise<void> {
        await restored;
        const { uid } = session.user.getValue()!;
        // The response says nothing about a share that starts or stops during the request.
        const earlierTokens = new Set(shares.getValue().map(({ token }) => token));
        const { items } = await readData(api.GET('/shares'));
        const listedShares = new Map(items.map((item) => [item.token, toRemoteShare(item, uid)]));
        await shareStore.updateShares((current) => {
            const knownTokens = new Set([...earlierTokens, ...current.map(({ token }) => token)]);
            const keptShares = current
                .filter(({ token }) => listedShares.has(token) || !earlierTokens.has(token))
                .map(
                    (share) =>
                        (share.status === 'remote' && listedShares.get(share.token)) || share,
                );
            const newShares = [...listedShares.values()].filter(
                ({ token }) => !knownTokens.has(token),
            );
            return [...keptShares, ...newShares];
        });
    }

    async function stopAllShares(): Promise<void> {
        // Offline, the shares that this phone knows of are all that it can stop.
        await refreshShares().catch(() => {});
        await Promise.all(shares.getValue().map(({ token }) => markStopping(token)));
        await delivery.sendPending();
        if (shares.getValue().length > 0) {
            throw new ShareStillOpenError(
                session.isExpired.getValue() ? 'share_session_expired' : 'share_still_open',
            );
        }
    }

    const sendPending = (): void => void restored.then(delivery.sendPending);

    shareStore.subscribe(selectUserShares);
    session.user.subscribe(selectUserShares);
    connectShareTracking({ ...dependencies, restored, isSending, handleFix });
    lifetime.onEnd(network.subscribe(({ isOnline }) => isOnline && sendPending()));
    lifetime.onEnd(isForeground.subscribe((isNowForeground) => isNowForeground && sendPending()));
    outbox.onBeforeFlush(() => restored.then(delivery.sendStops));
    session.onSignedIn(sendPending);
    session.onBeforeSignOut(stopAllShares);
    session.onAccountDeleted((uid) => shareStore.removeShares(({ ownerUid }) => ownerUid === uid));
    sendPending();

    return { sharing: { shares, restored, startShare, stopShare, refreshShares } };
}
