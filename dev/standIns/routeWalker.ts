import { getBearing } from '@tuvalle/app/src/domain/geometry';
import { getProgress } from '@tuvalle/app/src/domain/route/progress';
import { getPositionAt } from '@tuvalle/app/src/domain/route/routeLine';
import { createObservable, type MutableObservable } from '@tuvalle/app/src/services/observable';
import type { FollowSession } from '@tuvalle/app/src/services/tracking/following';
import { moveToward } from '@tuvalle/app/test/moveToward';

import type { DeviceStandIn } from './device';

const STEP_INTERVAL_MS = 1000;
const DETOUR_M = 150;
export const SPEEDS_KMH = [0, 5, 20, 100];

/** Moves the stand-in's position along the route that is being followed. */
export interface RouteWalker {
    speedKmh: MutableObservable<number>;
    isOffRoute: MutableObservable<boolean>;
    /** Walks `session`'s route from its present progress until the returned function is called. */
    walk(session: FollowSession): () => void;
}

export function createRouteWalker({ location }: DeviceStandIn): RouteWalker {
    const speedKmh = createObservable(0);
    const isOffRoute = createObservable(false);

    function walk({ route, state }: FollowSession): () => void {
        let alongM = getProgress(route, state)?.alongM ?? 0;
        const takeStep = (): void => {
            alongM = Math.min(
                route.line.lengthM,
                alongM + (speedKmh.getValue() / 3600) * STEP_INTERVAL_MS,
            );
            const position = getPositionAt(route.line, alongM);
            const course = getBearing(
                getPositionAt(route.line, alongM - 20),
                getPositionAt(route.line, alongM + 20),
            );
            location.heading.setValue(course);
            location.emitFix({
                ...moveToward(position, course - 90, isOffRoute.getValue() ? DETOUR_M : 0),
                course,
            });
        };
        const timer = setInterval(() => speedKmh.getValue() > 0 && takeStep(), STEP_INTERVAL_MS);
        const unsubscribe = isOffRoute.subscribe(takeStep);
        return () => {
            clearInterval(timer);
            unsubscribe();
        };
    }

    return { speedKmh, isOffRoute, walk };
}
