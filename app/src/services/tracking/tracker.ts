import type { CoreServices } from '../coreServices';
import type { Fix } from '../location';
import { createObservable, type Observable } from '../observable';
import { createRetryTimer } from '../retryTimer';
import type { LocationTaskOptions, TrackingAdapters } from './adapters';

// Fixes arrive slightly early or late; an exact comparison would drop every other one.
const EARLY_FIX_SHARE = 0.2;
const MAX_EARLY_FIX_MS = 5000;
// Location can be switched on in the quick settings, of which the app gets no event.
const RETRY_DELAY_MS = 5000;

function getMinimumGapMs(intervalMs: number): number {
    return intervalMs - Math.min(intervalMs * EARLY_FIX_SHARE, MAX_EARLY_FIX_MS);
}

export interface TrackingConsumer {
    /** Settles once the consumer has read its stored state. */
    restored: Promise<unknown>;
    /** Returns what the consumer needs now, or null when it needs no location. */
    getRequest(): LocationTaskOptions | null;
    /** Receives about one fix per requested interval, also with no screen mounted. */
    handleFix(fix: Fix): Promise<void>;
}

/** Runs the one location task for every feature that needs fixes in the background. */
export interface Tracker {
    /** Call it while the services are being created, so that the launch waits for `consumer`. */
    addConsumer(name: 'following' | 'sharing', consumer: TrackingConsumer): void;
    /** Starts, changes or stops the task after a consumer's request has changed. Never rejects. */
    reconcile(): Promise<void>;
    /** True when the system refused the last start, as when the permission is revoked. */
    hasFailed: Observable<boolean>;
}

type Dependencies = Pick<CoreServices, 'lifetime' | 'store' | 'storeRestored' | 'lastFix'> &
    Pick<TrackingAdapters, 'locationTask' | 'isForeground'>;

function mergeRequests(requests: LocationTaskOptions[]): LocationTaskOptions {
    return {
        intervalMs: Math.min(...requests.map(({ intervalMs }) => intervalMs)),
        notification: {
            title: requests.map(({ notification }) => notification.title).join(' · '),
            body: requests.map(({ notification }) => notification.body).join('\n'),
        },
    };
}

export function createTracker(dependencies: Dependencies): Tracker {
    const { lifetime, store, storeRestored, lastFix, locationTask, isForeground } = dependencies;
    const consumers = new Map<string, TrackingConsumer>();
    const deliveredTimestamps = new Map<string, number>();
    const hasFailed = createObservable(false);
    const retryTimer = createRetryTimer(lifetime, RETRY_DELAY_MS, reconcile);
    // Stopping earlier would end a task that a consumer still needs after a relaunch.
    const restored = storeRestored.then(() =>
        Promise.allSettled([...consumers.values()].map((consumer) => consumer.restored)),
    );
    let lastReconciliation: Promise<unknown> = restored;
    // Unknown at launch: the task's registration survives a restart.
    let appliedOptionsJson: string | undefined;

    async function applyRequests(): Promise<void> {
        const requests = [...consumers.values()].flatMap((consumer) => consumer.getRequest() ?? []);
        const options = requests.length > 0 ? mergeRequests(requests) : null;
        const optionsJson = JSON.stringify(options);
        if (optionsJson === appliedOptionsJson || (options && !isForeground.getValue())) {
            return;
        }
        try {
            await (options ? locationTask.start(options) : locationTask.stop());
            appliedOptionsJson = optionsJson;
            hasFailed.setValue(false);
        } catch (error) {
            console.warn(error);
            appliedOptionsJson = undefined;
            hasFailed.setValue(options !== null);
            retryTimer.schedule();
        }
    }

    async function reconcile(): Promise<void> {
        lastReconciliation = lastReconciliation.then(applyRequests).catch(console.warn);
        await lastReconciliation;
    }

    /** iOS ignores the task's interval, so each consumer's is applied here. */
    async function deliverFixes(
        name: string,
        consumer: TrackingConsumer,
        fixes: Fix[],
    ): Promise<void> {
        for (const fix of fixes) {
            const request = consumer.getRequest();
            const elapsedMs = Math.abs(
                fix.timestamp - (deliveredTimestamps.get(name) ?? -Infinity),
            );
            if (request && elapsedMs >= getMinimumGapMs(request.intervalMs)) {
                deliveredTimestamps.set(name, fix.timestamp);
                await consumer.handleFix(fix).catch(console.warn);
            }
        }
    }

    locationTask.setListener(async (fixes) => {
        await restored;
        lastFix.setValue(fixes.at(-1) ?? lastFix.getValue());
        await Promise.all(
            [...consumers].map(([name, consumer]) => deliverFixes(name, consumer, fixes)),
        );
    });

    // Battery mode changes the intervals, and the language changes the notification.
    let { preferences } = store.getState();
    store.subscribe(() => {
        if (store.getState().preferences !== preferences) {
            preferences = store.getState().preferences;
            void reconcile();
        }
    });
    const unsubscribe = isForeground.subscribe((isNowForeground) => {
        if (isNowForeground) {
            // The system may have ended the task while the app was away.
            appliedOptionsJson = undefined;
            void reconcile();
        }
    });
    lifetime.onEnd(unsubscribe);
    void reconcile();

    return {
        addConsumer: (name, consumer) => void consumers.set(name, consumer),
        reconcile: () => {
            // A consumer that has just started gets the next fix without waiting for its interval.
            deliveredTimestamps.clear();
            return reconcile();
        },
        hasFailed,
    };
}
