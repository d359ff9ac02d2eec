import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlaceDetail } from '../../api/types';
import type { MapInsets } from '../../domain/camera';
import { usePlace } from '../../providers/mapQueries';
import { useUserLocation } from '../../providers/useUserLocation';
import { buildFeatureCollection, buildPointFeature } from '../MapCanvas/features';
import { buildMarkerLayer } from '../MapCanvas/layers';
import { MapBackButton } from '../MapCanvas/MapBackButton';
import { MapCanvas } from '../MapCanvas/MapCanvas';
import { usePositionOverlay } from '../MapCanvas/usePositionOverlay';
import { useMapInsets } from '../MapSheet/useSheetLayout';
import { PLACE_SHEET_HEIGHT, PlaceSheet } from './PlaceSheet';

const PLACE_ZOOM = 12;
const MARKER_LAYERS = [buildMarkerLayer('place', 1.3)];

/** A place opened from a list, a search or a link: its sheet over its own map. */
export function PlaceScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
    const { placeId } = route.params;
    const { data: place } = usePlace(placeId);
    const navigation = useNavigation();
    const safeArea = useSafeAreaInsets();
    const insets = useMapInsets(safeArea.top, PLACE_SHEET_HEIGHT);
    return (
        <View style={styles.screen}>
            {place && <PlaceMap key={place.id} place={place} insets={insets} />}
            <MapBackButton left={insets.left} />
            <PlaceSheet
                placeId={placeId}
                bottomInset={safeArea.bottom}
                onClose={navigation.goBack}
            />
        </View>
    );
}

function PlaceMap({ place, insets }: { place: PlaceDetail; insets: MapInsets }): ReactElement {
    const positionOverlay = usePositionOverlay(useUserLocation({ isWatching: true }).fix);
    const data = useMemo(
        () =>
            buildFeatureCollection([
                buildPointFeature(place, { sprite: `marker-${place.category}` }),
            ]),
        [place],
    );
    return (
        <MapCanvas
            initialView={{ center: place, zoom: PLACE_ZOOM }}
            insets={insets}
            overlays={[{ id: 'place', data, layers: MARKER_LAYERS }, positionOverlay]}
        />
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
