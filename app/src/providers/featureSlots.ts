import { type ComponentType, createContext } from 'react';

import type { PlaceDetail, RouteDetail } from '../api/types';
import type { Viewport } from '../domain/camera';
import type { MapOverlay } from '../services/mapView';
import { useRequiredContext } from './useRequiredContext';

/** The parts of shared screens that differ between the phone app and the web map. */
export interface FeatureSlots {
    /** Map buttons, stacked above Locate me. */
    MapControls: ComponentType;
    /** Status pills under the map's filter chips. */
    MapNotices: ComponentType<{ viewport: Viewport | null }>;
    /** Drawn under the markers. */
    useMapOverlays: () => readonly MapOverlay[];
    /** Icon buttons beside Directions. */
    PlaceActions: ComponentType<{ placeId: string }>;
    /** Photos and reviews. */
    PlaceSections: ComponentType<{ place: PlaceDetail }>;
    /** The footer of Route detail. */
    RouteActions: ComponentType<{ route: RouteDetail }>;
    /** Rows above Export as GPX. */
    RouteRows: ComponentType<{ route: RouteDetail }>;
}

export const FeatureSlotsContext = createContext<FeatureSlots | null>(null);

export function useFeatureSlots(): FeatureSlots {
    return useRequiredContext(FeatureSlotsContext, 'FeatureSlotsContext');
}
