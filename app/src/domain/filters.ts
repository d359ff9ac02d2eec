import { z } from 'zod';

import type { PlaceQuery, RouteQuery, RouteType } from '../api/types';
import {
    ATTRIBUTES,
    getRouteCategory,
    MAP_CATEGORIES,
    type MapCategory,
    ROUTE_TYPES,
} from './categories';

export const filtersSchema = z.object({
    /** Empty means every category. */
    categories: z.array(z.enum(MAP_CATEGORIES)),
    /** Each narrows its own category to the routes of the listed types. */
    routeTypes: z.array(z.enum(ROUTE_TYPES)),
    attributes: z.array(z.enum(ATTRIBUTES)),
    includeUnknown: z.boolean(),
    near: z
        .object({ name: z.string(), lat: z.number(), lon: z.number(), radiusKm: z.number() })
        .nullable(),
});

export type Filters = z.infer<typeof filtersSchema>;

export const EMPTY_FILTERS: Filters = {
    categories: [],
    routeTypes: [],
    attributes: [],
    includeUnknown: false,
    near: null,
};

export interface SelectedKinds {
    placeCategories: MapCategory[];
    routeTypes: RouteType[];
}

/** Returns the categories that are switched on. A route type implies its category. */
export function getActiveCategories({ categories, routeTypes }: Filters): MapCategory[] {
    const impliedCategories = routeTypes.map(getRouteCategory);
    return MAP_CATEGORIES.filter(
        (category) => categories.includes(category) || impliedCategories.includes(category),
    );
}

/** Returns the places and routes that `filters` selects. Here an empty list means none. */
export function getSelectedKinds(filters: Filters): SelectedKinds {
    const activeCategories = getActiveCategories(filters);
    const narrowedCategories = filters.routeTypes.map(getRouteCategory);
    const wholeCategories = (
        activeCategories.length > 0 ? activeCategories : MAP_CATEGORIES
    ).filter((category) => !narrowedCategories.includes(category));
    return {
        placeCategories: wholeCategories,
        routeTypes: ROUTE_TYPES.filter(
            (type) =>
                filters.routeTypes.includes(type) ||
                wholeCategories.includes(getRouteCategory(type)),
        ),
    };
}

/** Returns the query of each list endpoint, or null for one that `filters` rules out. */
export function buildRecordQueries(filters: Filters): {
    places: PlaceQuery | null;
    routes: RouteQuery | null;
} {
    const { attributes, includeUnknown, near } = filters;
    const { placeCategories, routeTypes } = getSelectedKinds(filters);
    const sharedQuery = {
        ...Object.fromEntries(attributes.map((attribute) => [attribute, true])),
        ...(includeUnknown && { includeUnknown }),
        ...(near && { near: `${near.lat},${near.lon}`, radiusKm: near.radiusKm }),
    };
    return {
        places: placeCategories.length > 0 ? { ...sharedQuery, category: placeCategories } : null,
        routes: routeTypes.length > 0 ? { ...sharedQuery, type: routeTypes } : null,
    };
}

export function countActiveFilters(filters: Filters): number {
    return getActiveCategories(filters).length + filters.attributes.length + (filters.near ? 1 : 0);
}

export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
    return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Switching a category off also clears its route types, which would keep it on. */
export function toggleCategory(filters: Filters, category: MapCategory): Filters {
    return {
        ...filters,
        categories: toggleItem(getActiveCategories(filters), category),
        routeTypes: filters.routeTypes.filter((type) => getRouteCategory(type) !== category),
    };
}

/** Switching off the last route type of a category switches the category off too. */
export function toggleRouteType(filters: Filters, type: RouteType): Filters {
    return {
        ...filters,
        categories: filters.categories.filter((category) => category !== getRouteCategory(type)),
        routeTypes: toggleItem(filters.routeTypes, type),
    };
}
