/** The map's camera and filters as query parameters, so that an address restores the view. */

import { type Camera, MAX_ZOOM, MIN_ZOOM } from '@tuvalle/app/src/domain/camera';
import { EMPTY_FILTERS, type Filters, filtersSchema } from '@tuvalle/app/src/domain/filters';
import { containsPosition } from '@tuvalle/app/src/domain/geometry';

const MERCATOR_BOUNDS = [-180, -85, 180, 85] as const;
/** The API's limit for `radiusKm`. */
const MAX_RADIUS_KM = 1500;

interface AddressedView {
    camera: Camera;
    filters: Filters;
}

type ParameterName = 'view' | 'category' | 'type' | 'attribute' | 'unknown' | 'near';

/** A parameter at its default is undefined, which leaves it out of the address. */
export function formatViewAddress({
    camera,
    filters,
}: AddressedView): Record<ParameterName, string | undefined> {
    const { center, zoom } = camera;
    const { near } = filters;
    return {
        view: `${center.lat.toFixed(5)}_${center.lon.toFixed(5)}_${zoom.toFixed(2)}`,
        category: filters.categories.join('.') || undefined,
        type: filters.routeTypes.join('.') || undefined,
        attribute: filters.attributes.join('.') || undefined,
        unknown: filters.includeUnknown ? 'true' : undefined,
        near: near ? `${near.lat}_${near.lon}_${near.radiusKm}_${near.name}` : undefined,
    };
}

/** Returns null for a circle that the API would refuse. */
function parseNear(text: string): Filters['near'] {
    const parts = text.split('_');
    const [lat, lon, radiusKm] = parts.map(Number);
    const isValid =
        containsPosition(MERCATOR_BOUNDS, { lat, lon }) &&
        radiusKm > 0 &&
        radiusKm <= MAX_RADIUS_KM;
    return isValid ? { lat, lon, radiusKm, name: parts.slice(3).join('_') } : null;
}

function parseFilters(parameters: URLSearchParams): Filters {
    const readList = (name: ParameterName): string[] => parameters.get(name)?.split('.') ?? [];
    const filters = {
        categories: readList('category'),
        routeTypes: readList('type'),
        attributes: readList('attribute'),
        includeUnknown: parameters.get('unknown') === 'true',
        near: parseNear(parameters.get('near') ?? ''),
    };
    return filtersSchema.safeParse(filters).data ?? EMPTY_FILTERS;
}

/** Returns null when the address holds no valid view. */
export function parseViewAddress(parameters: URLSearchParams): AddressedView | null {
    const [lat, lon, zoom] = parameters.get('view')?.split('_').map(Number) ?? [];
    const isValid =
        containsPosition(MERCATOR_BOUNDS, { lat, lon }) && zoom >= MIN_ZOOM && zoom <= MAX_ZOOM;
    return isValid
        ? { camera: { center: { lat, lon }, zoom, heading: 0 }, filters: parseFilters(parameters) }
        : null;
}
