import type { MapCategory } from '../categories';
import { getDistanceM, type Position } from '../geometry';
import type { Marker } from '../markers/tile';

const SHELTER_CATEGORIES: MapCategory[] = ['lean_to', 'kota', 'wilderness_hut'];

/** A hut that needs a reservation or a key is locked. */
function isOpenShelter({ category, temporarilyClosed, accessType, needsKey }: Marker): boolean {
    return (
        SHELTER_CATEGORIES.includes(category) &&
        !temporarilyClosed &&
        !needsKey &&
        accessType !== 'reservation'
    );
}

/** Returns the nearest of `markers` within `radiusM` that is not known to be closed or locked. */
export function selectNearestShelter(
    markers: Marker[],
    from: Position,
    radiusM: number,
): Marker | null {
    let nearest: Marker | null = null;
    let nearestDistanceM = radiusM;
    for (const marker of markers.filter(isOpenShelter)) {
        const distanceM = getDistanceM(from, marker);
        if (distanceM <= nearestDistanceM) {
            [nearest, nearestDistanceM] = [marker, distanceM];
        }
    }
    return nearest;
}
