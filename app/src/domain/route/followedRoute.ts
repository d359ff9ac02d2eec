import type { RouteDetail, Schemas } from '../../api/types';
import { buildRouteIndex, type RouteIndex } from './routeIndex';
import { buildRouteLine, type RouteLine } from './routeLine';

export type RoutePlace = Schemas['RoutePlace'];

/** The route passes a place again wherever it comes within this of its nearest approach. */
const PASS_TOLERANCE_M = 30;

export interface PlacePass {
    place: RoutePlace;
    alongM: number;
}

/** A route with everything that following it needs, computed once. */
export interface FollowedRoute {
    detail: RouteDetail;
    line: RouteLine;
    index: RouteIndex;
    /** In the order of the route. An out-and-back route passes a place twice. */
    placePasses: PlacePass[];
}

export function prepareRoute(detail: RouteDetail): FollowedRoute {
    const line = buildRouteLine(detail.geometry.coordinates, detail.lengthM);
    const index = buildRouteIndex(line);
    const placePasses = detail.places
        .flatMap((place) =>
            index
                .findPasses(place, place.distanceFromRouteM + PASS_TOLERANCE_M)
                .map(({ alongM }) => ({ place, alongM })),
        )
        .sort((first, second) => first.alongM - second.alongM);
    return { detail, line, index, placePasses };
}
