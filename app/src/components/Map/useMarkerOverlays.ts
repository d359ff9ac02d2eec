import type { Feature } from 'geojson';
import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';

import type { MarkerGroup } from '../../domain/markers/clustering';
import { getMarkerKey } from '../../domain/markers/tile';
import type { MapOverlay } from '../../services/mapView';
import { CATEGORY_COLORS } from '../../theme/colors';
import { buildFeatureCollection, buildPointFeature } from '../MapCanvas/features';
import { buildMarkerFeatures, getGroupKey } from './markerFeatures';
import { MARKER_LAYERS, SELECTION_LAYERS } from './markerLayers';
import type { RecordsByMarker } from './useMarkerRecords';
import type { SelectedPlace } from './usePlaceSelection';

/** The markers and clusters, and above them the selected place. */
export function useMarkerOverlays(
    groups: readonly MarkerGroup[],
    labels: RecordsByMarker,
    selectedPlace: SelectedPlace | undefined,
    onPress: (group: MarkerGroup) => void,
): MapOverlay[] {
    // A new handler would make Mapbox serialize every marker again.
    const latest = useRef({ groups, onPress });
    useLayoutEffect(() => {
        latest.current = { groups, onPress };
    });
    const handlePress = useCallback(({ properties }: Feature) => {
        const group = latest.current.groups.find((other) => getGroupKey(other) === properties?.key);
        if (group) {
            latest.current.onPress(group);
        }
    }, []);

    const selectedKey = selectedPlace && getMarkerKey({ id: selectedPlace.id, routeType: null });
    const markers = useMemo(
        () =>
            buildMarkerFeatures(
                groups.filter((group) => getGroupKey(group) !== selectedKey),
                labels,
            ),
        [groups, labels, selectedKey],
    );
    const selection = useMemo(
        () =>
            buildFeatureCollection(
                selectedPlace
                    ? [
                          buildPointFeature(selectedPlace, {
                              key: selectedKey,
                              sprite: `marker-${selectedPlace.category}`,
                              color: CATEGORY_COLORS[selectedPlace.category],
                          }),
                      ]
                    : [],
            ),
        [selectedPlace, selectedKey],
    );
    return [
        { id: 'markers', data: markers, layers: MARKER_LAYERS, onPress: handlePress },
        { id: 'selection', data: selection, layers: SELECTION_LAYERS, onPress: handlePress },
    ];
}
