import type { Feature } from 'geojson';
import { useMemo } from 'react';

import type { Bounds } from '../../domain/geometry';
import { getUncoveredRectangles } from '../../domain/offline/coverage';
import { useIsOnline } from '../../providers/services';
import type { MapOverlay, OverlayLayer } from '../../services/mapView';
import { LIGHT_COLORS, MAP_COLORS } from '../../theme/colors';
import { buildFeature, buildFeatureCollection } from '../MapCanvas/features';
import { useUsableAreas } from './useAreas';

const SHADE_LAYERS: OverlayLayer[] = [
    {
        id: 'offline-shade',
        type: 'fill',
        // Antialiasing would show the seams between the rectangles.
        paint: { 'fill-color': MAP_COLORS.label, 'fill-opacity': 0.35, 'fill-antialias': false },
    },
];

const OUTLINE_LAYERS: OverlayLayer[] = [
    {
        id: 'offline-outline-casing',
        type: 'line',
        paint: { 'line-color': MAP_COLORS.halo, 'line-width': 4, 'line-opacity': 0.8 },
    },
    {
        id: 'offline-outline',
        type: 'line',
        paint: { 'line-color': LIGHT_COLORS.positive, 'line-width': 2, 'line-dasharray': [3, 1.5] },
    },
];

function buildRectangle([west, south, east, north]: Bounds): Feature {
    const ring = [
        [west, south],
        [east, south],
        [east, north],
        [west, north],
        [west, south],
    ];
    return buildFeature({ type: 'Polygon', coordinates: [ring] });
}

/** Outlines the usable areas and, while offline, shades the map outside them. */
export function useOfflineOverlays(): readonly MapOverlay[] {
    const isOnline = useIsOnline();
    // As text, so that the progress of a download does not send the shapes to the map again.
    const boundsJson = JSON.stringify(useUsableAreas().map(({ bounds }) => bounds));
    return useMemo(() => {
        const areaBounds: Bounds[] = JSON.parse(boundsJson);
        const hasShade = !isOnline && areaBounds.length > 0;
        const shadedBounds = hasShade ? getUncoveredRectangles(areaBounds) : [];
        return [
            {
                id: 'offline-shade',
                data: buildFeatureCollection(shadedBounds.map(buildRectangle)),
                layers: SHADE_LAYERS,
            },
            {
                id: 'offline-outlines',
                data: buildFeatureCollection(areaBounds.map(buildRectangle)),
                layers: OUTLINE_LAYERS,
            },
        ];
    }, [boundsJson, isOnline]);
}
