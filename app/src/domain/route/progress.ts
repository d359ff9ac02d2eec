/** What Follow route shows, derived from the state. */

import { getDistanceM, type Position } from '../geometry';
import { OFF_ROUTE_DISTANCE_M } from './deviation';
import { type FollowedRoute, MAX_BRANCH_OFFSET_M, type RoutePlace } from './followedRoute';
import type { FollowState } from './followState';
import { getRemainingM } from './matching';

/** A place stays the next one until it is this far behind. */
const PASSED_DISTANCE_M = 30;

export interface PlaceDistance {
    place: RoutePlace;
    distanceM: number;
}

export interface Progress {
    alongM: number;
    direction: 1 | -1;
    doneM: number;
    remainingM: number;
    isFinished: boolean;
    nextPlace: PlaceDistance | null;
}

function isFarAlongBranch({ index }: FollowedRoute, { fix, nearest }: FollowState): boolean {
    return (
        nearest.offsetM <= OFF_ROUTE_DISTANCE_M &&
        index.findNearest(fix).offsetM > MAX_BRANCH_OFFSET_M
    );
}

/** Returns null until the main line is reached, far along a branch, and always on a network. */
export function getProgress(route: FollowedRoute, state: FollowState | null): Progress | null {
    if (!state?.match || isFarAlongBranch(route, state)) {
        return null;
    }
    const { lengthM } = route.line;
    const [{ alongM, direction }] = state.match.hypotheses;
    const isFinished = state.finishedAt !== null;
    const remainingM = isFinished ? 0 : Math.max(0, getRemainingM({ alongM, direction }, lengthM));
    const passesAhead = route.placePasses.filter(
        (pass) => (pass.alongM - alongM) * direction > -PASSED_DISTANCE_M,
    );
    const next = passesAhead[direction === 1 ? 0 : passesAhead.length - 1];
    return {
        alongM,
        direction,
        doneM: lengthM - remainingM,
        remainingM,
        isFinished,
        nextPlace: next
            ? { place: next.place, distanceM: Math.max(0, (next.alongM - alongM) * direction) }
            : null,
    };
}

/** Returns the place nearest in a straight line, for a network, where none is "next". */
export function findNearestPlace(places: RoutePlace[], from: Position): PlaceDistance | null {
    return (
        places
            .map((place) => ({ place, distanceM: getDistanceM(from, place) }))
            .sort((first, second) => first.distanceM - second.distanceM)[0] ?? null
    );
}
