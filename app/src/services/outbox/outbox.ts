import { ApiError } from '../../api/errors';
import type { OutboxItem, PlaceReference, Submission } from '../../domain/submissions';
import type { Database } from '../../storage/database';
import {
    deleteOutboxItem,
    insertOutboxItems,
    selectOutboxItems,
    setOutboxError,
} from '../../storage/outbox';
import type { AccountAdapters, PickedPhoto } from '../account/adapters';
import { createHooks, type Hook } from '../account/hooks';
import type { Session } from '../account/session';
import type { CoreServices } from '../coreServices';
import { createObservable, type Observable, type Unsubscribe } from '../observable';
import { deliverItem } from './delivery';

// Statuses under 500 that say nothing about the item itself.
const RETRYABLE_STATUSES = [401, 408, 429];

export interface Outbox {
    /** The current user's items and the guest's, oldest first. */
    items: Observable<readonly OutboxItem[]>;
    /** The item that is being sent. */
    progress: Observable<{ id: string; fraction: number } | null>;
    /** Resolves to the item's id once it is stored. Sending follows by itself. */
    enqueue(submission: Exclude<Submission, { kind: 'photo' }>): Promise<string>;
    enqueuePhotos(place: PlaceReference, photos: readonly PickedPhoto[]): Promise<void>;
    /** Resolves when every item that is queued now has had an attempt. Never rejects. */
    flush(): Promise<void>;
    retry(id: string): Promise<void>;
    discard(id: string): Promise<void>;
    onBeforeFlush(hook: Hook<void>): Unsubscribe;
    /** Is awaited before the item leaves `items`, so that a screen can load its replacement. */
    onDelivered(hook: Hook<OutboxItem>): Unsubscribe;
}

type Dependencies = CoreServices & AccountAdapters & { database: Database; session: Session };

export function createOutbox(dependencies: Dependencies): Outbox {
    const { database, session, photoFiles, network, lifetime, createUuid } = dependencies;
    const items = createObservable<readonly OutboxItem[]>([]);
    const progress = createObservable<{ id: string; fraction: number } | null>(null);
    const beforeFlushHooks = createHooks();
    const deliveredHooks = createHooks<OutboxItem>();
    let runningFlush: Promise<void> = Promise.resolve();
    let nextFlush: Promise<void> | null = null;

    const getUid = (): string | null => session.user.getValue()?.uid ?? null;

    async function loadItems(): Promise<void> {
        await session.restored;
        const uid = getUid();
        const storedItems = await selectOutboxItems(database, uid);
        if (uid === getUid()) {
            items.setValue(storedItems);
        }
    }

    async function discard(id: string): Promise<void> {
        await deleteOutboxItem(database, id);
        await loadItems();
        await photoFiles.remove(id);
    }

    /** Throws when the server cannot be reached, which ends the flush. */
    async function attemptDelivery(item: OutboxItem): Promise<void> {
        const { id, ownerUid } = item;
        const authorization = ownerUid && (await session.getAuthorization());
        if (ownerUid && (!authorization || ownerUid !== getUid())) {
            return;
        }
        const onProgress = (fraction: number): void => progress.setValue({ id, fraction });
        try {
            onProgress(0);
            await deliverItem(dependencies, { item, authorization, onProgress });
            await deliveredHooks.runAll(item);
            await discard(id);
        } catch (error) {
            if (!(error instanceof ApiError)) {
                throw error;
            }
            if (error.status < 500 && !RETRYABLE_STATUSES.includes(error.status)) {
                await setOutboxError(database, id, error.code);
                await loadItems();
            }
        } finally {
            progress.setValue(null);
        }
    }

    async function deliverWaitingItems(): Promise<void> {
        await loadItems();
        if (!network.getValue().isOnline) {
            return;
        }
        await beforeFlushHooks.runAll();
        const attemptedIds = new Set<string>();
        for (;;) {
            const waitingItems = items
                .getValue()
                .filter(({ id, errorCode }) => errorCode === null && !attemptedIds.has(id));
            // Text goes first: it gets through a signal that is too weak for a photo.
            const item =
                waitingItems.find(({ submission }) => submission.kind !== 'photo') ??
                waitingItems.at(0);
            if (!item) {
                return;
            }
            attemptedIds.add(item.id);
            await attemptDelivery(item);
        }
    }

    // One flush runs at a time, and the calls that arrive meanwhile share the next.
    function flush(): Promise<void> {
        nextFlush ??= runningFlush.then(() => {
            nextFlush = null;
            // Whatever ends a flush early leaves its items queued for the next one.
            runningFlush = deliverWaitingItems().catch(() => undefined);
            return runningFlush;
        });
        return nextFlush;
    }

    async function insertItems(entries: { id: string; submission: Submission }[]): Promise<void> {
        await session.restored;
        const ownedItems = entries.map((entry) => {
            // A report needs no account, so an expired session must not hold it back.
            const isAnonymous = entry.submission.kind === 'report' && session.isExpired.getValue();
            return { ...entry, ownerUid: isAnonymous ? null : getUid() };
        });
        await insertOutboxItems(database, ownedItems);
        await loadItems();
        void flush();
    }

    session.user.subscribe(() => {
        items.setValue(
            items.getValue().filter(({ ownerUid }) => [null, getUid()].includes(ownerUid)),
        );
        void loadItems().catch(console.warn);
    });
    session.onSignedIn(flush);
    session.onAccountDeleted(async (uid) => {
        for (const { id, ownerUid } of await selectOutboxItems(database, uid)) {
            if (ownerUid === uid) {
                await discard(id);
            }
        }
    });
    lifetime.onEnd(network.subscribe(({ isOnline }) => isOnline && void flush()));

    return {
        items,
        progress,
        flush,
        discard,
        onBeforeFlush: beforeFlushHooks.add,
        onDelivered: deliveredHooks.add,
        enqueue: async (submission) => {
            const id = createUuid();
            await insertItems([{ id, submission }]);
            return id;
        },
        enqueuePhotos: async (place, photos) => {
            const ids = photos.map(() => createUuid());
            try {
                for (const [index, { uri }] of photos.entries()) {
                    await photoFiles.save(ids[index], uri);
                }
                await insertItems(ids.map((id) => ({ id, submission: { kind: 'photo', place } })));
            } catch (error) {
                await Promise.allSettled(ids.map((id) => photoFiles.remove(id)));
                throw error;
            }
        },
        retry: async (id) => {
            await setOutboxError(database, id, null);
            await flush();
        },
    };
}
