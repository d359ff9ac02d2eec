/** Opens the drive in another navigation app. */

import { Platform } from 'react-native';

import type { PlaceDetail } from '../../api/types';
import type { Position } from '../../domain/geometry';
import type { Directions } from './directionsService';

/** Another app would head for the nearest road, which may lie across a lake from the place. */
export function getHandOffTarget(place: PlaceDetail, directions?: Directions): Position {
    if (place.accessLat !== null && place.accessLon !== null) {
        return { lat: place.accessLat, lon: place.accessLon };
    }
    return directions?.roadEnd ?? place;
}

/** Rejects when neither the system's navigation app nor a browser opens. */
export async function openNavigationApp(
    openUrl: (url: string) => Promise<void>,
    { lat, lon }: Position,
): Promise<void> {
    const target = `${lat.toFixed(6)},${lon.toFixed(6)}`;
    const universalUrl = `https://www.google.com/maps/dir/?api=1&destination=${target}&travelmode=driving`;
    const systemUrl = Platform.select({
        ios: `https://maps.apple.com/?daddr=${target}&dirflg=d`,
        android: `geo:${target}?q=${target}`,
        default: universalUrl,
    });
    await openUrl(systemUrl).catch(() => openUrl(universalUrl));
}
