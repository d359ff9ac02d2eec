/** The state of following a route, as a pure function of the fixes so far. */

import { z } from 'zod';

import { getDistanceM } from '../geometry';
import {
    advanceDeviation,
    deviationSchema,
    OFF_ROUTE_DISTANCE_M,
    startDeviation,
} from './deviation';
import { findNearestPoint, type FollowedRoute } from './followedRoute';
import {
    advanceMatch,
    getRemainingM,
    type Hypothesis,
    type Match,
    matchSchema,
    reverseMatch,
    startMatch,
} from './matching';

const MAX_ACCURACY_M = 100;
/** After a longer pause the user may be anywhere, which is a new start and no cause for alarm. */
const RESTART_PAUSE_MS = 30 * 60_000;
const FINISH_DISTANCE_M = 25;
const MAX_FINAL_HOOK_M = 75;
/** The finish is withdrawn beyond this, as when a second lap or the walk back has begun. */
const FINISH_EXIT_DISTANCE_M = 150;
/** Someone who joins a loop just before its official end has not finished it. */
const MIN_LOOP_ADVANCE_M = 500;
const MIN_LINE_ADVANCE_M = 50;
/** Shorter steps would add up the noise of standing still. */
const ODOMETER_STEP_M = 50;

const positionSchema = z.object({ lat: z.number(), lon: z.number() });
const fixSchema = positionSchema.extend({
    accuracyM: z.number().nullable(),
    course: z.number().nullable(),
    timestamp: z.number(),
});

export const followStateSchema = z.object({
    /** The newest fix that was accurate enough to use. */
    fix: fixSchema,
    nearest: z.object({ position: positionSchema, offsetM: z.number() }),
    deviation: deviationSchema,
    /** Null until the route is reached, and always on a network, which has no order. */
    match: matchSchema.nullable(),
    finishedAt: z.number().nullable(),
    odometer: z.object({ position: positionSchema, distanceM: z.number() }).nullable(),
});

export type FollowState = z.infer<typeof followStateSchema>;
type Fix = FollowState['fix'];

function updateMatch(route: FollowedRoute, previous: FollowState | null, fix: Fix): Match | null {
    const match = previous?.match ?? null;
    const passes = route.index.findPasses(fix, OFF_ROUTE_DISTANCE_M);
    if (passes.length === 0) {
        return match;
    }
    const observation = { fix: { lat: fix.lat, lon: fix.lon, timestamp: fix.timestamp }, passes };
    return match
        ? advanceMatch(match, observation, previous?.deviation.status === 'onRoute')
        : startMatch(observation, route.line.lengthM);
}

/** A line that ends in a hook is finished from beside its end, as GPS cannot resolve the hook. */
function getFinishDistanceM({ line }: FollowedRoute, best: Hypothesis): number {
    const remainingM = getRemainingM(best, line.lengthM);
    const end = line.vertices[best.direction === 1 ? line.vertices.length - 1 : 0];
    return remainingM > MAX_FINAL_HOOK_M
        ? remainingM
        : Math.min(remainingM, getDistanceM(best.fix, end));
}

function isAtFinish(route: FollowedRoute, match: Match, wasFinished: boolean): boolean {
    const { detail } = route;
    const [best] = match.hypotheses;
    const remainingM = getRemainingM(best, detail.lengthM);
    if (wasFinished) {
        return remainingM < Math.min(FINISH_EXIT_DISTANCE_M, detail.lengthM / 2);
    }
    const minAdvanceM = detail.topology === 'loop' ? MIN_LOOP_ADVANCE_M : MIN_LINE_ADVANCE_M;
    return (
        getFinishDistanceM(route, best) <= FINISH_DISTANCE_M &&
        best.offsetM <= 2 * FINISH_DISTANCE_M &&
        best.advancedM >= Math.min(minAdvanceM, detail.lengthM / 2)
    );
}

function updateOdometer(
    odometer: FollowState['odometer'],
    { lat, lon }: Fix,
): FollowState['odometer'] {
    const position = { lat, lon };
    if (!odometer) {
        return { position, distanceM: 0 };
    }
    const stepM = getDistanceM(odometer.position, position);
    return stepM < ODOMETER_STEP_M ? odometer : { position, distanceM: odometer.distanceM + stepM };
}

/** `previous` is null before the first usable fix. An unusable `fix` returns it unchanged. */
export function applyFix(
    route: FollowedRoute,
    previous: FollowState | null,
    fix: Fix,
): FollowState | null {
    const accuracyM = fix.accuracyM ?? 0;
    if (accuracyM > MAX_ACCURACY_M) {
        return previous;
    }
    const { position, offsetM } = findNearestPoint(route, fix);
    const isContinuous = previous && fix.timestamp - previous.fix.timestamp < RESTART_PAUSE_MS;
    const deviation = advanceDeviation(
        isContinuous ? previous.deviation : startDeviation(offsetM),
        offsetM,
        accuracyM,
    );
    const isOnLine = deviation.status === 'onRoute' && offsetM <= OFF_ROUTE_DISTANCE_M;
    const hasOrder = route.detail.topology !== 'network';
    const match =
        isOnLine && hasOrder ? updateMatch(route, previous, fix) : (previous?.match ?? null);
    const finishedAt = previous?.finishedAt ?? null;
    const isFinished = match !== null && isAtFinish(route, match, finishedAt !== null);
    const odometer = previous?.odometer ?? null;
    return {
        fix,
        nearest: { position, offsetM },
        deviation,
        match,
        finishedAt: isFinished ? (finishedAt ?? fix.timestamp) : null,
        odometer: isOnLine ? updateOdometer(odometer, fix) : odometer,
    };
}

export function reverseDirection(state: FollowState): FollowState {
    return state.match ? { ...state, match: reverseMatch(state.match), finishedAt: null } : state;
}

/** Leaving the route after its finish is no cause for a warning. */
export function isOffRoute(state: FollowState | null): boolean {
    return state?.deviation.status === 'offRoute' && state.finishedAt === null;
}
