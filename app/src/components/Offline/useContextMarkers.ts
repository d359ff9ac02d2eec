import { useMemo } from 'react';

import type { Viewport } from '../../domain/camera';
import { EMPTY_FILTERS } from '../../domain/filters';
import { clusterMarkers, getDependencyBox, getRegion } from '../../domain/markers/clustering';
import { getViewBox } from '../../domain/markers/viewBox';
import { toBounds } from '../../domain/markers/worldUnits';
import { useMarkerTiles } from '../../providers/useMarkerTiles';
import type { MapOverlay } from '../../services/mapView';
import { buildMarkerFeatures } from '../Map/markerFeatures';
import { MARKER_LAYERS } from '../Map/markerLayers';

/** Shows where the places are. The Map tab's filters do not apply, since an area holds them all. */
export function useContextMarkers(viewport: Viewport | null): MapOverlay {
    const region = useMemo(
        () => viewport && getRegion(getViewBox(viewport), viewport.zoom),
        [viewport],
    );
    const { tiles } = useMarkerTiles(region && toBounds(getDependencyBox(region)));
    return useMemo(() => {
        const groups = region ? clusterMarkers(tiles, EMPTY_FILTERS, region) : [];
        return { id: 'markers', data: buildMarkerFeatures(groups, {}), layers: MARKER_LAYERS };
    }, [tiles, region]);
}
