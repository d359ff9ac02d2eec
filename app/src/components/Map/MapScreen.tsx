import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Bounds, FINLAND_BOUNDS } from '../../domain/geometry';
import { buildFeatureCollection, buildPointFeature } from '../MapCanvas/features';
import { buildMarkerLayer } from '../MapCanvas/layers';
import { MapCanvas } from '../MapCanvas/MapCanvas';
import { useMapInsets } from '../MapSheet/useSheetLayout';
import { PlaceSheet } from '../Place/PlaceSheet';
import { MAP_CATEGORIES } from '../../domain/categories';

export type MapScreenParams = { bounds?: Bounds } | undefined;

const LAYERS = [buildMarkerLayer('markers')];
const DATA = buildFeatureCollection(
    MAP_CATEGORIES.map((category, index) =>
        buildPointFeature(
            { lat: 61 + (index >> 1) * 1.5, lon: 24 + (index % 2) * 4 },
            { sprite: `marker-${category}`, name: category },
        ),
    ),
);

export function MapScreen(): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const insets = useMapInsets(0, 0);
    return (
        <View style={StyleSheet.absoluteFill}>
            <MapCanvas
                initialView={{ bounds: FINLAND_BOUNDS }}
                insets={insets}
                overlays={[
                    { id: 'markers', data: DATA, layers: LAYERS, onPress: () => setIsOpen(true) },
                ]}
            />
            {isOpen && <PlaceSheet placeId="1" onClose={() => setIsOpen(false)} />}
        </View>
    );
}
