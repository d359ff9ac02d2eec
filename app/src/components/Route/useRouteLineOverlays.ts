import { useMemo } from 'react';

import type { RouteDetail } from '../../api/types';
import { type Coordinates, getBranches, getMainParts } from '../../domain/route/routeLine';
import type { MapOverlay, OverlayLayer } from '../../services/mapView';
import { buildFeature, buildFeatureCollection } from '../MapCanvas/features';
import { buildCasedLineLayers } from '../MapCanvas/layers';

const BRANCH_LAYERS = buildCasedLineLayers('route-branches', { width: 2 });

function buildLineOverlay(id: string, parts: Coordinates, layers: OverlayLayer[]): MapOverlay {
    const lines = parts.map((coordinates) => buildFeature({ type: 'LineString', coordinates }));
    return { id, data: buildFeatureCollection(lines), layers };
}

/** The route's branches as thin lines, and over them its main line in `mainLayers`. */
export function useRouteLineOverlays(route: RouteDetail, mainLayers: OverlayLayer[]): MapOverlay[] {
    return useMemo(
        () => [
            buildLineOverlay('route-branches', getBranches(route), BRANCH_LAYERS),
            buildLineOverlay('route-main', getMainParts(route), mainLayers),
        ],
        [route, mainLayers],
    );
}
