import { useMemo } from 'react';

import { MAX_ZOOM } from '../../domain/camera';
import { METRES_PER_DEGREE, RADIANS_PER_DEGREE } from '../../domain/geometry';
import { getWorldSize } from '../../domain/mercator';
import type { Fix } from '../../services/location';
import { EMPTY_FEATURES, type MapOverlay, type OverlayLayer } from '../../services/mapView';
import { MAP_COLORS } from '../../theme/colors';
import { buildFeatureCollection, buildPointFeature } from './features';

const LAYERS: OverlayLayer[] = [
    {
        id: 'position-accuracy',
        type: 'circle',
        paint: {
            'circle-color': MAP_COLORS.position,
            'circle-opacity': 0.16,
            'circle-radius': [
                'interpolate',
                ['exponential', 2],
                ['zoom'],
                0,
                0,
                MAX_ZOOM,
                ['get', 'accuracyAtMaxZoom'],
            ],
        },
    },
    {
        id: 'position-heading',
        type: 'symbol',
        filter: ['has', 'heading'],
        layout: {
            'icon-image': 'heading',
            'icon-rotate': ['get', 'heading'],
            'icon-rotation-alignment': 'map',
            'icon-allow-overlap': true,
            'icon-ignore-placement': true,
        },
    },
    {
        id: 'position-dot',
        type: 'circle',
        paint: {
            'circle-color': MAP_COLORS.position,
            'circle-radius': 8,
            'circle-stroke-color': MAP_COLORS.halo,
            'circle-stroke-width': 3,
        },
    },
];

/** The user's position with its accuracy, and an arrow when `heading` is known. */
export function usePositionOverlay(fix: Fix | null, heading: number | null = null): MapOverlay {
    return useMemo(() => {
        if (!fix) {
            return { id: 'position', data: EMPTY_FEATURES, layers: LAYERS };
        }
        const worldWidthM = 360 * METRES_PER_DEGREE * Math.cos(fix.lat * RADIANS_PER_DEGREE);
        const properties = {
            accuracyAtMaxZoom: ((fix.accuracyM ?? 0) / worldWidthM) * getWorldSize(MAX_ZOOM),
            ...(heading !== null && { heading }),
        };
        return {
            id: 'position',
            data: buildFeatureCollection([buildPointFeature(fix, properties)]),
            layers: LAYERS,
        };
    }, [fix, heading]);
}
