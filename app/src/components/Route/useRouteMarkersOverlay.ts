import { useNavigation } from '@react-navigation/native';
import type { Feature } from 'geojson';
import { useCallback, useMemo } from 'react';

import type { RouteDetail } from '../../api/types';
import { getMainParts } from '../../domain/route/routeLine';
import type { MapOverlay } from '../../services/mapView';
import { buildFeature, buildFeatureCollection, buildPointFeature } from '../MapCanvas/features';
import { buildMarkerLayer } from '../MapCanvas/layers';

const LAYERS = [buildMarkerLayer('route-markers', 0.8)];

function buildEndFeatures(route: RouteDetail, isReversed: boolean): Feature[] {
    if (route.topology === 'network') {
        return [];
    }
    const vertices = getMainParts(route).flat();
    const ends = [vertices[0], vertices[vertices.length - 1]];
    const [start, finish] = isReversed ? ends.reverse() : ends;
    return [
        ...(route.topology === 'loop'
            ? []
            : [buildFeature({ type: 'Point', coordinates: finish }, { sprite: 'finish' })]),
        buildFeature({ type: 'Point', coordinates: start }, { sprite: 'start' }),
    ];
}

/** The route's ends and the places along it. A tap opens the place. */
export function useRouteMarkersOverlay(
    route: RouteDetail,
    { hasNames = false, isReversed = false } = {},
): MapOverlay {
    const navigation = useNavigation();
    const onPress = useCallback(
        ({ properties }: Feature) => {
            if (properties?.placeId) {
                navigation.navigate('PlaceDetail', { placeId: properties.placeId });
            }
        },
        [navigation],
    );
    return useMemo(() => {
        const places = route.places.map((place) =>
            buildPointFeature(place, {
                placeId: place.id,
                sprite: `marker-${place.category}`,
                name: hasNames ? place.name : '',
            }),
        );
        const data = buildFeatureCollection([...places, ...buildEndFeatures(route, isReversed)]);
        return { id: 'route-markers', data, layers: LAYERS, onPress };
    }, [route, hasNames, isReversed, onPress]);
}
