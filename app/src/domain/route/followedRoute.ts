import type { RouteDetail, Schemas } from '../../api/types';
import type { Position } from '../geometry';
import { buildRouteIndex, type RouteIndex, type RoutePoint } from './routeIndex';
import { buildMainLine, buildRouteLine, getBranches, type RouteLine } from './routeLine';

export type RoutePlace = Schemas['RoutePlace'];

/** The route passes a place again wherever it comes within this of its nearest approach. */
const PASS_TOLERANCE_M = 30;
/** Farther than this from the main line, a distance to the junction would mislead. */
export const MAX_BRANCH_OFFSET_M = 500;

export interface PlacePass {
    place: RoutePlace;
    alongM: number;
}

/** A route with everything that following it needs, computed once. */
export interface FollowedRoute {
    detail: RouteDetail;
    /** The main line, which progress is measured along. */
    line: RouteLine;
    index: RouteIndex;
    /** Null when the route has no branches. */
    branchIndex: RouteIndex | null;
    /** In the order of the route. An out-and-back route passes a place twice. */
    placePasses: PlacePass[];
}

export function prepareRoute(detail: RouteDetail): FollowedRoute {
    const line = buildMainLine(detail);
    const index = buildRouteIndex(line);
    const branches = getBranches(detail);
    // Distances along the branches are never read, so their length does not matter.
    const branchIndex = branches.length > 0 ? buildRouteIndex(buildRouteLine(branches, 0)) : null;
    const placePasses = detail.places
        .filter(({ distanceFromRouteM }) => distanceFromRouteM <= MAX_BRANCH_OFFSET_M)
        .flatMap((place) =>
            index
                .findPasses(place, place.distanceFromRouteM + PASS_TOLERANCE_M)
                .map(({ alongM }) => ({ place, alongM })),
        )
        .sort((first, second) => first.alongM - second.alongM);
    return { detail, line, index, branchIndex, placePasses };
}

/** Returns the nearest point of the main line or of any branch. */
export function findNearestPoint(
    { index, branchIndex }: FollowedRoute,
    from: Position,
): Omit<RoutePoint, 'alongM'> {
    const onMainLine = index.findNearest(from);
    const onBranch = branchIndex?.findNearest(from);
    const { position, offsetM } =
        onBranch && onBranch.offsetM < onMainLine.offsetM ? onBranch : onMainLine;
    return { position, offsetM };
}
