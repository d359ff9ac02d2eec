import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Schemas } from '../../api/types';
import type { Viewport } from '../../domain/camera';
import { getRouteCategory } from '../../domain/categories';
import { getSelectedKinds } from '../../domain/filters';
import { buildCircle, getShapeQuery, selectRouteLines } from '../../domain/mapShapes';
import { readStoredFirst } from '../../providers/mapQueries';
import { useGuestServices, useObservable } from '../../providers/services';
import type { MapOverlay } from '../../services/mapView';
import { useAppSelector } from '../../store/hooks';
import { CATEGORY_COLORS } from '../../theme/colors';
import { buildFeature, buildFeatureCollection } from '../MapCanvas/features';
import { NEAR_LAYERS, PARK_LAYERS, ROUTE_LINE_LAYERS } from './markerLayers';
import { useValueWhen } from './useValueWhen';

const NO_SHAPES: Schemas['MapShapes'] = { routes: [], parks: [] };

function useShapes(viewport: Viewport | null): Schemas['MapShapes'] {
    const { repository, markers } = useGuestServices();
    const version = useObservable(markers.dataset)?.version;
    const query = viewport && getShapeQuery(viewport);
    const { data } = useQuery({
        queryKey: ['mapShapes', version, query],
        queryFn: (context) =>
            readStoredFirst(repository, context, (source) =>
                source.getMapShapes(query!, context.signal),
            ),
        enabled: query !== null,
        placeholderData: keepPreviousData,
        // Comparing thousands of coordinates would cost more than drawing them again.
        structuralSharing: false,
        gcTime: 60_000,
    });
    // After a failed request the previous lines stay on the map.
    const shapes = useValueWhen(data, data !== undefined);
    return (query && shapes) ?? NO_SHAPES;
}

/** Park outlines, the circle of the `near` filter and route lines, from bottom to top. */
export function useShapeOverlays(viewport: Viewport | null): MapOverlay[] {
    const navigation = useNavigation();
    const filters = useAppSelector((state) => state.filters);
    const shapes = useShapes(viewport);

    return useMemo(() => {
        const hasParks = getSelectedKinds(filters).placeCategories.includes('national_park');
        const parks = (hasParks ? shapes.parks : []).map(({ coordinates }) =>
            buildFeature({ type: 'MultiPolygon', coordinates }),
        );
        const circles = filters.near
            ? [buildFeature(buildCircle(filters.near, filters.near.radiusKm * 1000))]
            : [];
        const lines = selectRouteLines(shapes.routes, filters).map(({ id, type, coordinates }) =>
            buildFeature(
                { type: 'MultiLineString', coordinates },
                { routeId: id, type, color: CATEGORY_COLORS[getRouteCategory(type)] },
            ),
        );
        return [
            { id: 'parks', data: buildFeatureCollection(parks), layers: PARK_LAYERS },
            { id: 'near', data: buildFeatureCollection(circles), layers: NEAR_LAYERS },
            {
                id: 'route-lines',
                data: buildFeatureCollection(lines),
                layers: ROUTE_LINE_LAYERS,
                onPress: ({ properties }) =>
                    navigation.navigate('RouteDetail', { routeId: properties?.routeId }),
            },
        ];
    }, [shapes, filters, navigation]);
}
