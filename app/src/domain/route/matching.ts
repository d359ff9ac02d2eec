/**
 * Matches fixes to a distance along the route and a direction of travel.
 *
 * The nearest point is not enough: loops, crossings and out-and-back stretches pass one spot
 * several times. So several hypotheses are kept, as in Viterbi decoding. Each pays, in metres, for
 * what it cannot explain, and the cheapest is shown.
 */

import { z } from 'zod';

import { getDistanceM, type Position } from '../geometry';
import type { RoutePoint } from './routeIndex';

/** Between walking back for a glove (50 m) and turning around (200 m), clear of GPS noise. */
const REVERSAL_DISTANCE_M = 150;
const SETTLING_DISTANCE_M = 75;
/** Settling drops the hypotheses that have gone backwards by this much more than the best. */
const SETTLING_BACKTRACK_M = 30;
/** A pass that is farther than the nearest one by less than this is no less likely. */
const OFFSET_TOLERANCE_M = 25;
const POSITION_NOISE_M = 30;
/** The route's length between two fixes, relative to the straight line between them. */
const MAX_DETOUR_RATIO = 1.5;
const WALKING_SPEED_MPS = 1.5;
/** A step more than this many times the recent speed may be an outlier. */
const MAX_ACCELERATION_RATIO = 1.5;
const SPEED_AVERAGING_S = 30;

const REVERSE_START_COST = 20;
/** Most people start at an end of the route, and nobody just before its finish. */
const MIDWAY_START_COST = 45;
const LATE_START_COST = 100;
const END_ZONE_M = 100;
/** Breaks ties in favour of less distance done, and of a steady pace along the line. */
const MAX_TIE_COST = 10;
const PACE_CHANGE_COST_PER_METRE = 0.2;
/** Ignoring one fix is cheaper than an impossible speed, and ignoring two than a jump. */
const IGNORED_FIX_COST = 120;
const SPEEDING_COST_PER_METRE = 6;
const MAX_SPEEDING_COST = 200;
const MAX_JUMP_COST = 300;
const MAX_HYPOTHESIS_COUNT = 12;
/** The display moves to another pass only when that is better by this much. */
const SWITCHING_MARGIN = 30;
const SUCCESSOR_DISTANCE_M = 90;

const hypothesisSchema = z.object({
    alongM: z.number(),
    /** 1 is the direction in which the route is drawn. */
    direction: z.union([z.literal(1), z.literal(-1)]),
    /** How far it is behind the farthest point that it has reached. */
    backtrackM: z.number(),
    /** The new ground that it has covered, without jumps. */
    advancedM: z.number(),
    speedMps: z.number(),
    cost: z.number(),
    offsetM: z.number(),
    /** The last fix that it explained. */
    fix: z.object({ lat: z.number(), lon: z.number(), timestamp: z.number() }),
});

export const matchSchema = z.object({
    /** The best is first. */
    hypotheses: z.array(hypothesisSchema).min(1),
    isSettled: z.boolean(),
});

export type Match = z.infer<typeof matchSchema>;
export type Hypothesis = z.infer<typeof hypothesisSchema>;

export interface Observation {
    fix: Position & { timestamp: number };
    /** The passes of the route near `fix`. Never empty. */
    passes: RoutePoint[];
}

export function getRemainingM(
    { alongM, direction }: Pick<Hypothesis, 'alongM' | 'direction'>,
    lengthM: number,
): number {
    return direction === 1 ? lengthM - alongM : alongM;
}

/** Backtrack and offset do not accumulate, so that the noise of a long rest proves nothing. */
function getScore({ cost, backtrackM, offsetM }: Hypothesis): number {
    return cost + backtrackM + offsetM;
}

function sortByScore(hypotheses: Hypothesis[]): Hypothesis[] {
    return hypotheses.sort((first, second) => getScore(first) - getScore(second));
}

function getOffsetCost(pass: RoutePoint, passes: RoutePoint[]): number {
    const nearestOffsetM = Math.min(...passes.map(({ offsetM }) => offsetM));
    return Math.max(0, pass.offsetM - nearestOffsetM - OFFSET_TOLERANCE_M);
}

function getOppositeDirection({ direction }: Hypothesis): Hypothesis['direction'] {
    return direction === 1 ? -1 : 1;
}

function getStartCost(remainingM: number, lengthM: number): number {
    const endZoneM = Math.min(END_ZONE_M, lengthM / 4);
    const doneM = lengthM - remainingM;
    const tieCost = (MAX_TIE_COST * doneM) / Math.max(1, lengthM);
    if (remainingM < endZoneM) {
        return LATE_START_COST;
    }
    return doneM > endZoneM ? MIDWAY_START_COST + tieCost : tieCost;
}

export function startMatch({ fix, passes }: Observation, lengthM: number): Match {
    const hypotheses = passes.flatMap((pass) =>
        ([1, -1] as const).map((direction) => {
            const { alongM, offsetM } = pass;
            const cost =
                getOffsetCost(pass, passes) +
                getStartCost(getRemainingM({ alongM, direction }, lengthM), lengthM) +
                (direction === 1 ? 0 : REVERSE_START_COST);
            return {
                alongM,
                direction,
                backtrackM: 0,
                advancedM: 0,
                speedMps: 0,
                cost,
                offsetM,
                fix,
            };
        }),
    );
    return { hypotheses: sortByScore(hypotheses), isSettled: false };
}

function moveHypothesis(
    from: Hypothesis,
    pass: RoutePoint,
    { fix }: Observation,
    offsetCost: number,
): Hypothesis {
    const straightM = getDistanceM(from.fix, fix);
    const elapsedS = Math.abs(fix.timestamp - from.fix.timestamp) / 1000;
    const forwardM = (pass.alongM - from.alongM) * from.direction;
    const expectedM = Math.max(WALKING_SPEED_MPS, from.speedMps) * elapsedS;
    const reachM = Math.max(MAX_DETOUR_RATIO * straightM, expectedM);
    const jumpM = Math.max(0, Math.abs(forwardM) - reachM - POSITION_NOISE_M);
    const speedingM = Math.max(
        0,
        straightM - MAX_ACCELERATION_RATIO * expectedM - POSITION_NOISE_M,
    );
    const movementCost = Math.max(
        Math.min(jumpM, MAX_JUMP_COST),
        Math.min(SPEEDING_COST_PER_METRE * speedingM, MAX_SPEEDING_COST),
    );
    const paceChangeM = Math.abs(forwardM - from.speedMps * elapsedS);

    // A jump says nothing about the direction of travel.
    const behindM = jumpM > REVERSAL_DISTANCE_M ? 0 : from.backtrackM - forwardM;
    const isReversed = behindM >= REVERSAL_DISTANCE_M;
    const plausibleForwardM = Math.max(-reachM, Math.min(forwardM, reachM));
    return {
        alongM: pass.alongM,
        direction: isReversed ? getOppositeDirection(from) : from.direction,
        backtrackM: isReversed ? 0 : Math.max(0, behindM),
        advancedM: from.advancedM + Math.max(0, -behindM),
        speedMps:
            (from.speedMps * SPEED_AVERAGING_S + plausibleForwardM) /
            (SPEED_AVERAGING_S + elapsedS),
        cost:
            from.cost +
            offsetCost +
            movementCost +
            Math.min(PACE_CHANGE_COST_PER_METRE * paceChangeM, MAX_TIE_COST) +
            (isReversed ? behindM : 0),
        offsetM: pass.offsetM,
        fix,
    };
}

/** Returns the best way to arrive at each pass in each direction. */
function moveHypotheses(hypotheses: Hypothesis[], observation: Observation): Hypothesis[] {
    return observation.passes.flatMap((pass) => {
        const offsetCost = getOffsetCost(pass, observation.passes);
        const bestByDirection = new Map<number, Hypothesis>();
        for (const from of hypotheses) {
            const arrival = moveHypothesis(from, pass, observation, offsetCost);
            const rival = bestByDirection.get(arrival.direction);
            if (!rival || getScore(arrival) < getScore(rival)) {
                bestByDirection.set(arrival.direction, arrival);
            }
        }
        return [...bestByDirection.values()];
    });
}

/** One that is behind `shown` without having walked back is on an earlier pass. */
function canSucceed({ alongM, backtrackM }: Hypothesis, shown: Hypothesis): boolean {
    const forwardM = (alongM - shown.alongM) * shown.direction;
    return Math.abs(forwardM) <= SUCCESSOR_DISTANCE_M && forwardM + backtrackM >= -POSITION_NOISE_M;
}

/** Puts first the best successor of `shown`, unless another is clearly better. */
function keepShownFirst(sorted: Hypothesis[], shown: Hypothesis): Hypothesis[] {
    const successor = sorted.find(
        (hypothesis) =>
            canSucceed(hypothesis, shown) &&
            getScore(hypothesis) <= getScore(sorted[0]) + SWITCHING_MARGIN,
    );
    return successor ? [successor, ...sorted.filter((other) => other !== successor)] : sorted;
}

/** With `canIgnoreFix`, a fix that nothing explains is taken for an outlier until more agree. */
export function advanceMatch(
    { hypotheses, isSettled }: Match,
    observation: Observation,
    canIgnoreFix: boolean,
): Match {
    const unmoved = canIgnoreFix
        ? hypotheses.map((hypothesis) => ({
              ...hypothesis,
              cost: hypothesis.cost + IGNORED_FIX_COST,
          }))
        : [];
    const sorted = sortByScore([...moveHypotheses(hypotheses, observation), ...unmoved]);
    const [best] = sorted;
    const isSettling = !isSettled && best.advancedM >= SETTLING_DISTANCE_M;
    const maxScore = getScore(best) + MAX_JUMP_COST;
    const maxBacktrackM = isSettling ? best.backtrackM + SETTLING_BACKTRACK_M : Infinity;
    return {
        hypotheses: (isSettled ? keepShownFirst(sorted, hypotheses[0]) : sorted)
            .filter(
                (hypothesis) =>
                    getScore(hypothesis) <= maxScore && hypothesis.backtrackM <= maxBacktrackM,
            )
            .slice(0, MAX_HYPOTHESIS_COUNT)
            .map((hypothesis) => ({ ...hypothesis, cost: hypothesis.cost - best.cost })),
        isSettled: isSettled || isSettling,
    };
}

export function reverseMatch({ hypotheses: [best] }: Match): Match {
    return {
        hypotheses: [{ ...best, direction: getOppositeDirection(best), backtrackM: 0 }],
        isSettled: true,
    };
}
