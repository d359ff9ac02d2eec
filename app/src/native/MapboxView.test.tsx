import '@rnmapbox/maps/setup-jest';

import Mapbox, { MapView, RasterDemSource, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, View } from 'react-native';

import { buildFeatureCollection, buildPointFeature } from '../components/MapCanvas/features';
import { buildMarkerLayer } from '../components/MapCanvas/layers';
import type { MapViewProps } from '../services/mapView';
import { MapboxView } from './MapboxView';

const NEAR = buildPointFeature({ lat: 62, lon: 27 }, { name: 'Near' });
const FAR = buildPointFeature({ lat: 62.01, lon: 27 }, { name: 'Far' });
const OVERLAY = {
    id: 'places',
    data: buildFeatureCollection([FAR, NEAR]),
    layers: [buildMarkerLayer('markers')],
};
const VIEWPORT = { center: { lat: 62, lon: 27 }, zoom: 10, heading: 0, bounds: [26, 61, 28, 63] };

function buildMapState(pitch = 0, isGestureActive = false) {
    return {
        properties: {
            center: [27, 62],
            zoom: 10,
            heading: 0,
            pitch,
            bounds: { sw: [26, 61], ne: [28, 63] },
        },
        gestures: { isGestureActive },
    };
}

async function renderMap(props: Partial<MapViewProps> = {}) {
    jest.mocked(Mapbox.setAccessToken).mockResolvedValue('pk.test');
    render(
        <MapboxView
            ref={createRef()}
            initialCamera={{ center: { lat: 62, lon: 27 }, zoom: 10, heading: 0 }}
            overlays={[OVERLAY]}
            insets={{ top: 0, bottom: 0, left: 0 }}
            hasEffects
            isOnline
            isRotationEnabled
            {...props}
        />,
    );
    await act(async () => undefined);
    const map = screen.UNSAFE_getByType(MapView);
    fireEvent(map.findByType(View), 'layout', {
        nativeEvent: { layout: { width: 390, height: 800 } },
    });
    return map;
}

test('passes a style-spec layer to Mapbox with camel-case keys', async () => {
    await renderMap();

    expect(screen.UNSAFE_getByType(SymbolLayer).props.style).toMatchObject({
        iconImage: ['get', 'sprite'],
        textHaloWidth: 1.5,
    });
});

test('reports the bounds as west, south, east, north', async () => {
    const onCameraIdle = jest.fn();
    const map = await renderMap({ onCameraIdle });

    act(() => map.props.onMapIdle(buildMapState()));

    expect(onCameraIdle).toHaveBeenCalledWith(VIEWPORT);
});

test('an idle event after new data, with the camera at rest, is not reported', async () => {
    const onCameraIdle = jest.fn();
    const map = await renderMap({ onCameraIdle });

    act(() => map.props.onMapIdle(buildMapState()));
    act(() => map.props.onMapIdle(buildMapState()));

    expect(onCameraIdle).toHaveBeenCalledTimes(1);
});

test('on iOS the first viewport is reported without waiting for tiles', async () => {
    const onCameraIdle = jest.fn();
    const map = await renderMap({ onCameraIdle });
    const { center, zoom, bounds } = buildMapState().properties;
    jest.spyOn(map.instance, 'getCenter').mockResolvedValue(center);
    jest.spyOn(map.instance, 'getZoom').mockResolvedValue(zoom);
    jest.spyOn(map.instance, 'getVisibleBounds').mockResolvedValue([bounds.ne, bounds.sw]);

    await act(async () => map.props.onDidFinishLoadingStyle());

    expect(onCameraIdle.mock.calls.flat()).toEqual(Platform.OS === 'ios' ? [VIEWPORT] : []);
});

test.each([
    [true, 1],
    [false, 0],
])(
    'a move with an active gesture of %s counts as %d moves by the user',
    async (isGestureActive, expectedCount) => {
        const onUserMove = jest.fn();
        const map = await renderMap({ onUserMove });

        act(() => map.props.onCameraChanged(buildMapState(0, isGestureActive)));

        expect(onUserMove).toHaveBeenCalledTimes(expectedCount);
    },
);

test('a tap selects the nearest of the features under the finger', async () => {
    const onPress = jest.fn();
    await renderMap({ overlays: [{ ...OVERLAY, onPress }] });

    screen
        .UNSAFE_getByType(ShapeSource)
        .props.onPress({ features: [FAR, NEAR], coordinates: { latitude: 62.001, longitude: 27 } });

    expect(onPress).toHaveBeenCalledWith(NEAR);
});

test.each([
    [{}, 1],
    [{ isOnline: false }, 0],
    [{ hasEffects: false }, 0],
])('a tilted map with %j has %d terrain sources', async (props, expectedCount) => {
    const map = await renderMap(props);

    act(() => map.props.onMapIdle(buildMapState(45)));

    expect(screen.UNSAFE_queryAllByType(RasterDemSource)).toHaveLength(expectedCount);
});
