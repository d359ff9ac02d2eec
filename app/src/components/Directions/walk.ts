import type { Directions } from '../../services/directions/directionsService';

// Anything shorter is the way from the car door.
const MIN_WALK_M = 30;

export function hasWalk({ offRoadDistanceM }: Directions): boolean {
    return offRoadDistanceM >= MIN_WALK_M;
}
