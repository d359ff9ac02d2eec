import type { Feature } from 'geojson';
import { useMemo } from 'react';

import type { PlaceDetail } from '../../api/types';
import type { Position } from '../../domain/geometry';
import type { Directions } from '../../services/directions/directionsService';
import type { MapOverlay, OverlayLayer } from '../../services/mapView';
import { MAP_COLORS } from '../../theme/colors';
import { buildFeature, buildFeatureCollection, buildPointFeature } from '../MapCanvas/features';
import { buildCasedLineLayers, buildMarkerLayer } from '../MapCanvas/layers';
import { hasWalk } from './walk';

const DRIVE_LAYERS = buildCasedLineLayers('directions-drive');
const STRAIGHT_LAYERS: OverlayLayer[] = [
    {
        id: 'directions-straight-halo',
        type: 'line',
        paint: { 'line-color': MAP_COLORS.halo, 'line-width': 7, 'line-opacity': 0.75 },
    },
    {
        id: 'directions-straight-dashes',
        type: 'line',
        paint: { 'line-color': MAP_COLORS.label, 'line-width': 3.5, 'line-dasharray': [1.5, 1.2] },
    },
];
const WAYPOINT_LAYERS = [buildMarkerLayer('directions-waypoints', 0.75)];
const PLACE_LAYERS = [buildMarkerLayer('directions-place', 1.1)];

function buildStraightLine(from: Position, to: Position): Feature {
    return buildFeature({
        type: 'LineString',
        coordinates: [from, to].map(({ lat, lon }) => [lon, lat]),
    });
}

function buildOverlay(id: string, layers: OverlayLayer[], features: Feature[]): MapOverlay {
    return { id: `directions-${id}`, layers, data: buildFeatureCollection(features) };
}

/** `straightLineStart` draws a dashed line to the place, for when there are no directions. */
export function useDirectionsOverlays(
    place: PlaceDetail,
    directions: Directions | undefined,
    straightLineStart: Position | null,
): MapOverlay[] {
    return useMemo(() => {
        const dashedStart = directions?.roadEnd ?? straightLineStart;
        const hasDrive = directions !== undefined && directions.distanceM > 0;
        const waypoints = [
            hasDrive && buildPointFeature(directions.steps[0], { sprite: 'start' }),
            directions &&
                hasWalk(directions) &&
                buildPointFeature(directions.roadEnd, { sprite: 'marker-parking' }),
        ].filter((feature) => !!feature);
        return [
            buildOverlay(
                'drive',
                DRIVE_LAYERS,
                hasDrive ? [buildFeature(directions.geometry)] : [],
            ),
            buildOverlay(
                'straight',
                STRAIGHT_LAYERS,
                dashedStart ? [buildStraightLine(dashedStart, place)] : [],
            ),
            buildOverlay('waypoints', WAYPOINT_LAYERS, waypoints),
            buildOverlay('place', PLACE_LAYERS, [
                buildPointFeature(place, { sprite: `marker-${place.category}`, name: place.name }),
            ]),
        ];
    }, [place, directions, straightLineStart]);
}
