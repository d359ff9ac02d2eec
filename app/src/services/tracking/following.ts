import { z } from 'zod';

import type { RouteDetail } from '../../api/types';
import { DISTANT_START_M } from '../../domain/route/deviation';
import { type FollowedRoute, prepareRoute } from '../../domain/route/followedRoute';
import {
    applyFix,
    type FollowState,
    followStateSchema,
    reverseDirection,
} from '../../domain/route/followState';
import { createI18n } from '../../i18n/i18n';
import { readJson, writeJson } from '../../storage/keyValues';
import type { CoreServices } from '../coreServices';
import { type Fix, getFixIntervalMs } from '../location';
import { createObservable, type Observable } from '../observable';
import type { NotificationText } from './adapters';
import { type AlertDependencies, createFollowAlerts } from './followAlerts';
import type { Tracker } from './tracker';

// The route is large and written once; the state is small and written after each fix.
const ROUTE_KEY = 'followedRoute';
const STATE_KEY = 'followState';
/** GPS stays on for this long after the finish, in case of another lap or the walk back. */
const FINISH_GRACE_MS = 30 * 60_000;

const routeSchema = z.custom<RouteDetail>(
    (value) => z.object({ id: z.string(), places: z.array(z.unknown()) }).safeParse(value).success,
);

export interface FollowSession {
    route: FollowedRoute;
    /** Null until the first usable fix. */
    state: FollowState | null;
}

/** Follows one route at a time, with or without a screen, and across restarts. */
export interface FollowingService {
    session: Observable<FollowSession | null>;
    /** Resolves when `session` holds what an earlier launch left. */
    restored: Promise<void>;
    /** Rejects when the previous route cannot be erased. Needs the foreground location permission. */
    start(route: RouteDetail): Promise<void>;
    stop(): Promise<void>;
    reverse(): Promise<void>;
}

type Dependencies = AlertDependencies &
    Pick<CoreServices, 'keyValues' | 'store'> & { tracker: Tracker };

function needsFixes({ state }: FollowSession): boolean {
    if (!state || state.finishedAt === null) {
        return true;
    }
    const hasLeft = state.deviation.status !== 'onRoute' && state.nearest.offsetM > DISTANT_START_M;
    return !hasLeft && state.fix.timestamp - state.finishedAt < FINISH_GRACE_MS;
}

export function createFollowingService(dependencies: Dependencies): FollowingService {
    const { keyValues, store, tracker, getLanguage } = dependencies;
    const session = createObservable<FollowSession | null>(null);
    const alerts = createFollowAlerts(dependencies);
    const restored = restoreSession().catch(console.warn);
    let cachedNotification: { key: string; text: NotificationText } | undefined;

    async function restoreSession(): Promise<void> {
        const detail = await readJson(keyValues, ROUTE_KEY, routeSchema);
        if (detail) {
            const state = await readJson(keyValues, STATE_KEY, followStateSchema);
            session.setValue({ route: prepareRoute(detail), state });
        }
    }

    /** The tracker asks at every fix, and setting up the translations is slow. */
    function getNotification(routeName: string): NotificationText {
        const key = `${getLanguage()} ${routeName}`;
        if (cachedNotification?.key !== key) {
            const title = createI18n(getLanguage()).t('follow:notificationTitle');
            cachedNotification = { key, text: { title, body: routeName } };
        }
        return cachedNotification.text;
    }

    async function saveState(current: FollowSession, state: FollowState): Promise<void> {
        const next = { ...current, state };
        session.setValue(next);
        await Promise.all([
            writeJson(keyValues, STATE_KEY, state),
            needsFixes(next) !== needsFixes(current) && tracker.reconcile(),
        ]);
    }

    async function handleFix(fix: Fix): Promise<void> {
        const current = session.getValue();
        const state = current && applyFix(current.route, current.state, fix);
        if (current && state && state !== current.state) {
            // In parallel, so that a full disk cannot suppress a warning.
            await Promise.all([
                saveState(current, state),
                alerts.announceChange(current.route.detail.name, current.state, state),
            ]);
        }
    }

    async function clearSession(): Promise<void> {
        await restored;
        session.setValue(null);
        await keyValues.removeItem(ROUTE_KEY);
        await keyValues.removeItem(STATE_KEY);
        await alerts.dismiss().catch(console.warn);
    }

    tracker.addConsumer('following', {
        restored,
        handleFix,
        getRequest: () => {
            const current = session.getValue();
            return current && needsFixes(current)
                ? {
                      intervalMs: getFixIntervalMs(store.getState().preferences.isBatteryMode),
                      notification: getNotification(current.route.detail.name),
                  }
                : null;
        },
    });

    return {
        session,
        restored,
        start: async (detail) => {
            try {
                await clearSession();
                // On a full disk the route is still followed, until the process ends.
                await writeJson(keyValues, ROUTE_KEY, detail).catch(console.warn);
                session.setValue({ route: prepareRoute(detail), state: null });
            } finally {
                await tracker.reconcile();
            }
        },
        stop: () => clearSession().finally(tracker.reconcile),
        reverse: async () => {
            const current = session.getValue();
            if (current?.state) {
                await saveState(current, reverseDirection(current.state));
            }
        },
    };
}
