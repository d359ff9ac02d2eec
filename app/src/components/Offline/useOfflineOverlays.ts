import type { MapOverlay } from '../../services/mapView';

export function useOfflineOverlays(): readonly MapOverlay[] {
    return [];
}
