/** The layers of the Map tab, as style-spec objects that both map views render. */

import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { OverlayLayer } from '../../services/mapView';
import { CATEGORY_COLORS, MAP_COLORS } from '../../theme/colors';
import { RING_SPRITE_SIZE } from '../../theme/sprites';
import { MAP_FONT } from '../../theme/tokens';
import { buildMarkerLayer, ROUND_LINE } from '../MapCanvas/layers';

const IS_CLUSTER: ExpressionSpecification = ['has', 'count'];
const RADIUS: ExpressionSpecification = [
    'step',
    ['get', 'count'],
    17,
    10,
    19,
    100,
    21,
    1000,
    25,
    10_000,
    27,
];
const SELECTED_MARKER_SCALE = 1.4;

function buildRingLayer(quarter: number): OverlayLayer {
    return {
        id: `cluster-ring-${quarter}`,
        type: 'symbol',
        filter: IS_CLUSTER,
        layout: {
            'icon-image': ['get', `ring${quarter}`],
            'icon-rotate': quarter * 90,
            'icon-size': ['/', RADIUS, RING_SPRITE_SIZE / 2],
            'icon-allow-overlap': true,
        },
    };
}

export const MARKER_LAYERS: OverlayLayer[] = [
    { ...buildMarkerLayer('marker'), filter: ['has', 'sprite'] },
    {
        id: 'cluster-shadow',
        type: 'circle',
        filter: IS_CLUSTER,
        paint: {
            'circle-radius': ['+', RADIUS, 3],
            'circle-color': MAP_COLORS.nightShade,
            'circle-opacity': 0.3,
            'circle-blur': 0.3,
            'circle-translate': [0, 1],
            'circle-translate-anchor': 'viewport',
        },
    },
    {
        id: 'cluster-disc',
        type: 'circle',
        filter: IS_CLUSTER,
        paint: { 'circle-radius': RADIUS, 'circle-color': MAP_COLORS.halo },
    },
    ...[0, 1, 2, 3].map(buildRingLayer),
    {
        id: 'cluster-count',
        type: 'symbol',
        filter: IS_CLUSTER,
        layout: {
            'text-field': ['to-string', ['get', 'count']],
            'text-font': MAP_FONT,
            'text-size': [
                'step',
                ['get', 'count'],
                14,
                100,
                13,
                1000,
                12.5,
                10_000,
                11.5,
                100_000,
                10,
            ],
            'text-allow-overlap': true,
        },
        paint: { 'text-color': MAP_COLORS.label },
    },
];

export const SELECTION_LAYERS: OverlayLayer[] = [
    {
        id: 'selection-halo',
        type: 'circle',
        paint: { 'circle-radius': 33, 'circle-color': ['get', 'color'], 'circle-opacity': 0.25 },
    },
    buildMarkerLayer('selection-marker', SELECTED_MARKER_SCALE),
];

function interpolateWidth(atZoom10: number, atZoom15: number): ExpressionSpecification {
    return ['interpolate', ['linear'], ['zoom'], 10, atZoom10, 15, atZoom15];
}

export const ROUTE_LINE_LAYERS: OverlayLayer[] = [
    {
        id: 'route-lines-casing',
        type: 'line',
        layout: ROUND_LINE,
        paint: {
            'line-color': MAP_COLORS.halo,
            'line-opacity': 0.85,
            'line-width': interpolateWidth(3.5, 7),
        },
    },
    {
        id: 'route-lines-solid',
        type: 'line',
        filter: ['!=', ['get', 'type'], 'bike'],
        layout: ROUND_LINE,
        paint: { 'line-color': ['get', 'color'], 'line-width': interpolateWidth(1.5, 4) },
    },
    {
        id: 'route-lines-bike',
        type: 'line',
        filter: ['==', ['get', 'type'], 'bike'],
        paint: {
            'line-color': ['get', 'color'],
            'line-width': interpolateWidth(1.5, 4),
            'line-dasharray': [2, 1.2],
        },
    },
];

function buildAreaLayers(id: string, color: string, fillOpacity: number): OverlayLayer[] {
    return [
        {
            id: `${id}-fill`,
            type: 'fill',
            paint: { 'fill-color': color, 'fill-opacity': fillOpacity },
        },
        {
            id: `${id}-outline`,
            type: 'line',
            paint: { 'line-color': color, 'line-width': 1.5, 'line-dasharray': [3, 2] },
        },
    ];
}

export const PARK_LAYERS = buildAreaLayers('parks', CATEGORY_COLORS.national_park, 0.12);
export const NEAR_LAYERS = buildAreaLayers('near', MAP_COLORS.position, 0.06);
