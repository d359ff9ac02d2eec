import type { Category, RouteType } from '../api/types';

export const MAP_CATEGORIES = [
    'lean_to',
    'kota',
    'wilderness_hut',
    'sauna',
    'campfire',
    'ski_track',
    'hiking_trail',
    'beach',
    'disc_golf',
    'outdoor_gym',
    'caravan_area',
    'national_park',
] as const satisfies readonly Category[];

export type MapCategory = (typeof MAP_CATEGORIES)[number];

export const ROUTE_TYPES = ['hiking', 'ski', 'bike'] as const satisfies readonly RouteType[];

export const ATTRIBUTES = [
    'firewood',
    'overnight',
    'free',
    'wheelchair',
    'dogsAllowed',
    'lit',
    'nearWater',
] as const;

export type Attribute = (typeof ATTRIBUTES)[number];

/** Bike routes have no category of their own; they share the trails' marker. */
export function getRouteCategory(type: RouteType): MapCategory {
    return type === 'ski' ? 'ski_track' : 'hiking_trail';
}
