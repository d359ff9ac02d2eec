import type { FeatureCollection } from 'geojson';

import { EMPTY_FEATURES, type MapOverlay, type OverlayLayer } from '../../services/mapView';
import { MAP_COLORS } from '../../theme/colors';

const WORLD_RING = [
    [-180, -85],
    [180, -85],
    [180, 85],
    [-180, 85],
    [-180, -85],
];

const WORLD: FeatureCollection = {
    type: 'FeatureCollection',
    features: [
        {
            type: 'Feature',
            properties: {},
            geometry: { type: 'Polygon', coordinates: [WORLD_RING] },
        },
    ],
};

const LAYERS: OverlayLayer[] = [
    {
        id: 'night-shade',
        type: 'fill',
        paint: {
            'fill-color': MAP_COLORS.nightShade,
            'fill-opacity': 0.42,
            'fill-antialias': false,
        },
    },
];

/** Dims the base map in the dark theme. A second style would need a second set of offline packs. */
export function buildNightShadeOverlay(isDark: boolean): MapOverlay {
    return { id: 'night-shade', data: isDark ? WORLD : EMPTY_FEATURES, layers: LAYERS };
}
