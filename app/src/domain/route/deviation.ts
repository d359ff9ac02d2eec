/** Decides whether the user is on the route. */

import { z } from 'zod';

export const OFF_ROUTE_DISTANCE_M = 100;
export const DISTANT_START_M = 500;
const OFF_ROUTE_FIX_COUNT = 3;
/** Well inside the limit, so that noise at the limit neither starts nor repeats an alarm. */
const JOINED_DISTANCE_M = 50;
/** A less accurate fix counts as off the route only when its whole circle of accuracy is. */
const GOOD_ACCURACY_M = 50;

export const deviationSchema = z.object({
    /** `approaching` is for someone who started far away and has not reached the route yet. */
    status: z.enum(['onRoute', 'offRoute', 'approaching']),
    offRouteFixCount: z.number(),
    /** True from an alarm until the user is back at the line. */
    hasAlarmed: z.boolean(),
});

export type Deviation = z.infer<typeof deviationSchema>;

export function startDeviation(offsetM: number): Deviation {
    const status = offsetM > DISTANT_START_M ? 'approaching' : 'onRoute';
    return { status, offRouteFixCount: 0, hasAlarmed: false };
}

export function advanceDeviation(
    previous: Deviation,
    offsetM: number,
    accuracyM: number,
): Deviation {
    if (offsetM <= JOINED_DISTANCE_M) {
        return { status: 'onRoute', offRouteFixCount: 0, hasAlarmed: false };
    }
    if (previous.status === 'approaching') {
        return previous;
    }
    if (offsetM <= OFF_ROUTE_DISTANCE_M) {
        return { ...previous, status: 'onRoute', offRouteFixCount: 0 };
    }
    if (accuracyM > GOOD_ACCURACY_M && offsetM - accuracyM <= OFF_ROUTE_DISTANCE_M) {
        return previous;
    }
    const offRouteFixCount = previous.offRouteFixCount + 1;
    return offRouteFixCount >= OFF_ROUTE_FIX_COUNT
        ? { status: 'offRoute', offRouteFixCount, hasAlarmed: true }
        : { ...previous, offRouteFixCount };
}
