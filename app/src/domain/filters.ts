import { z } from 'zod';

import { ATTRIBUTES, MAP_CATEGORIES, ROUTE_TYPES } from './categories';

export const filtersSchema = z.object({
    /** Empty means every category. */
    categories: z.array(z.enum(MAP_CATEGORIES)),
    /** Narrows the routes of the selected categories. Empty means every type. */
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
