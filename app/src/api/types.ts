import type { components, operations } from './schema';

export type Schemas = components['schemas'];

export type Category = Schemas['Category'];
export type RouteType = Schemas['RouteType'];
export type PlaceSummary = Schemas['PlaceSummary'];
export type PlaceDetail = Schemas['PlaceDetail'];
export type RouteSummary = Schemas['RouteSummary'];
export type RouteDetail = Schemas['RouteDetail'];
export type PlaceQuery = NonNullable<operations['list_places']['parameters']['query']>;
export type RouteQuery = NonNullable<operations['list_routes']['parameters']['query']>;

export interface Page<Item> {
    items: Item[];
    totalCount: number;
    nextCursor: string | null;
}
