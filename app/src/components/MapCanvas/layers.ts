/** Layer definitions that several screens share. */

import type { OverlayLayer } from '../../services/mapView';
import { MAP_COLORS } from '../../theme/colors';
import { MAP_FONT } from '../../theme/tokens';

export const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;

export function buildCasedLineLayers(
    id: string,
    { lineColor = MAP_COLORS.routeLine, casingColor = MAP_COLORS.routeCasing, width = 5 } = {},
): OverlayLayer[] {
    return [
        {
            id: `${id}-casing`,
            type: 'line',
            layout: ROUND_LINE,
            paint: { 'line-color': casingColor, 'line-width': width + 3 },
        },
        {
            id: `${id}-line`,
            type: 'line',
            layout: ROUND_LINE,
            paint: { 'line-color': lineColor, 'line-width': width },
        },
    ];
}

/** Draws points by their `sprite` property, and their `name` where there is room for it. */
export function buildMarkerLayer(id: string, iconSize = 1): OverlayLayer {
    return {
        id,
        type: 'symbol',
        layout: {
            'icon-image': ['get', 'sprite'],
            'icon-size': iconSize,
            'icon-allow-overlap': true,
            'text-field': ['coalesce', ['get', 'name'], ''],
            'text-font': MAP_FONT,
            'text-size': 13,
            'text-anchor': 'top',
            'text-offset': [0, 1.6 * iconSize],
            'text-max-width': 9,
            'text-optional': true,
        },
        paint: {
            'text-color': MAP_COLORS.label,
            'text-halo-color': MAP_COLORS.halo,
            'text-halo-width': 1.5,
        },
    };
}
