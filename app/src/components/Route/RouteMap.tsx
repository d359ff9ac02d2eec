import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RouteDetail } from '../../api/types';
import type { MapInsets } from '../../domain/camera';
import { getBounds } from '../../domain/geometry';
import { buildMainLine, getPositionAt } from '../../domain/route/routeLine';
import { useObservable } from '../../providers/services';
import { useUserLocation } from '../../providers/useUserLocation';
import type { OverlayLayer } from '../../services/mapView';
import type { Observable } from '../../services/observable';
import { LIGHT_COLORS, MAP_COLORS } from '../../theme/colors';
import { buildFeatureCollection, buildPointFeature } from '../MapCanvas/features';
import { buildCasedLineLayers } from '../MapCanvas/layers';
import { MapCanvas, type MapController } from '../MapCanvas/MapCanvas';
import { usePositionOverlay } from '../MapCanvas/usePositionOverlay';
import { useRouteLineOverlays } from './useRouteLineOverlays';
import { useRouteMarkersOverlay } from './useRouteMarkersOverlay';

const ATTRIBUTION_HEIGHT = 20;
const LINE_LAYERS = buildCasedLineLayers('route');
const CURSOR_LAYERS: OverlayLayer[] = [
    {
        id: 'profile-cursor',
        type: 'circle',
        paint: {
            'circle-color': LIGHT_COLORS.chrome,
            'circle-radius': 8,
            'circle-stroke-color': MAP_COLORS.halo,
            'circle-stroke-width': 3,
        },
    },
];

interface RouteMapProps {
    route: RouteDetail;
    insets: MapInsets;
    /** The distance along the route that the elevation profile points at. */
    cursorM: Observable<number | null>;
}

export function RouteMap({ route, insets, cursorM }: RouteMapProps): ReactElement {
    const { geometry } = route;
    const mapRef = useRef<MapController>(null);
    const hasUserMoved = useRef(false);
    const [height, setHeight] = useState(0);
    const alongM = useObservable(cursorM);
    const line = useMemo(() => buildMainLine(route), [route]);
    const bounds = useMemo(() => getBounds(geometry.coordinates.flat()), [geometry]);
    const lineOverlays = useRouteLineOverlays(route, LINE_LAYERS);
    const cursorData = useMemo(
        () =>
            buildFeatureCollection(
                alongM === null ? [] : [buildPointFeature(getPositionAt(line, alongM))],
            ),
        [line, alongM],
    );
    const markersOverlay = useRouteMarkersOverlay(route);
    const positionOverlay = usePositionOverlay(useUserLocation({ isWatching: true }).fix);

    const { top, bottom, left } = insets;
    useEffect(() => {
        if (!hasUserMoved.current) {
            mapRef.current?.moveTo({ bounds }, { top, left, bottom: bottom + ATTRIBUTION_HEIGHT });
        }
    }, [bounds, height, top, bottom, left]);

    return (
        <View
            style={StyleSheet.absoluteFill}
            onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
            <MapCanvas
                ref={mapRef}
                initialView={{ bounds }}
                insets={insets}
                onUserMove={() => (hasUserMoved.current = true)}
                overlays={[
                    ...lineOverlays,
                    markersOverlay,
                    positionOverlay,
                    { id: 'profile-cursor', data: cursorData, layers: CURSOR_LAYERS },
                ]}
            />
        </View>
    );
}
