import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { type ComponentType, memo, type ReactElement } from 'react';
import { PixelRatio, Platform } from 'react-native';

import { findNearestFeature } from '../domain/nearestFeature';
import { type MapOverlay, type OverlayLayer, PRESS_TARGET_SIZE_PT } from '../services/mapView';

interface LayerProps {
    id: string;
    style: object;
    filter?: unknown;
    minZoomLevel?: number;
    maxZoomLevel?: number;
}

const LAYER_COMPONENTS = {
    circle: CircleLayer,
    fill: FillLayer,
    line: LineLayer,
    symbol: SymbolLayer,
};

// Android measures the hitbox in physical pixels.
const HITBOX_SIZE = PRESS_TARGET_SIZE_PT * (Platform.OS === 'android' ? PixelRatio.get() : 1);
const HITBOX = { width: HITBOX_SIZE, height: HITBOX_SIZE };

function toCamelCase(name: string): string {
    return name.replace(/-(\w)/g, (_match, letter: string) => letter.toUpperCase());
}

function renderLayer({
    id,
    type,
    paint,
    layout,
    filter,
    minzoom,
    maxzoom,
}: OverlayLayer): ReactElement {
    // The style spec and @rnmapbox/maps type the same expressions differently.
    const Layer = LAYER_COMPONENTS[type] as ComponentType<LayerProps>;
    const style = Object.fromEntries(
        Object.entries({ ...paint, ...layout }).map(([name, value]) => [toCamelCase(name), value]),
    );
    return (
        <Layer
            key={id}
            id={id}
            style={style}
            filter={filter}
            minZoomLevel={minzoom}
            maxZoomLevel={maxzoom}
        />
    );
}

/** Memoized, because `ShapeSource` serializes its whole shape on every render. */
export const MapboxOverlay = memo(function MapboxOverlay({
    id,
    data,
    layers,
    onPress,
}: MapOverlay) {
    return (
        <ShapeSource
            id={id}
            shape={data}
            hitbox={HITBOX}
            onPress={
                onPress &&
                (({ features, coordinates }) =>
                    onPress(
                        findNearestFeature(features, {
                            lat: coordinates.latitude,
                            lon: coordinates.longitude,
                        }),
                    ))
            }
        >
            {layers.map(renderLayer)}
        </ShapeSource>
    );
});
