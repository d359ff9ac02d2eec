/** Builds rows of `offline_records`, with the values in the order of its columns. */

import type { PlaceDetail, RouteDetail, Schemas } from '../../api/types';
import { type Attribute, ATTRIBUTES } from '../../domain/categories';
import { getBounds, getBoundsCenter } from '../../domain/geometry';
import type { SqlValue } from '../database';

export type RecordKind = 'place' | 'route' | 'park';
export type AttributeValues = Partial<Record<Attribute, boolean | null>>;

/** Lower case without diacritics, so that `jarvi` finds `Järvi`. */
export function foldText(text: string): string {
    return text
        .toLowerCase()
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '');
}

/** Returns a bit for each attribute whose value is `expected`. */
export function getAttributeMask(values: AttributeValues, expected: boolean): number {
    return ATTRIBUTES.reduce(
        (mask, name, index) => (values[name] === expected ? mask | (1 << index) : mask),
        0,
    );
}

function getSearchColumns(record: PlaceDetail | RouteDetail, type: string): SqlValue[] {
    return [
        Number(record.id),
        type,
        record.lat,
        record.lon,
        getAttributeMask(record, true),
        getAttributeMask(record, false),
        foldText(record.name),
    ];
}

export function buildPlaceRow(place: PlaceDetail): SqlValue[] {
    const extent = [null, null, null, null];
    const searchColumns = getSearchColumns(place, place.category);
    return ['place', ...searchColumns, ...extent, null, JSON.stringify(place)];
}

export function buildRouteRow(route: RouteDetail): SqlValue[] {
    const { geometry, elevationProfile: _profile, places: _places, ...summary } = route;
    return [
        'route',
        ...getSearchColumns(route, route.type),
        ...getBounds(geometry.coordinates.flat()),
        JSON.stringify(summary),
        JSON.stringify(route),
    ];
}

export function buildParkRow(park: Schemas['ParkOutline']): SqlValue[] {
    const extent = getBounds(park.coordinates.flat(2));
    const { lat, lon } = getBoundsCenter(extent);
    const searchColumns = [Number(park.id), 'national_park', lat, lon, 0, 0, ''];
    return ['park', ...searchColumns, ...extent, null, JSON.stringify(park)];
}
