import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RouteDetail } from '../../api/types';
import type { Viewport } from '../../domain/camera';
import {
    type Bounds,
    containsPosition,
    FINLAND_BOUNDS,
    getBoundsAround,
    getBoundsCenter,
} from '../../domain/geometry';
import { estimateNewArea } from '../../domain/offline/limits';
import { useObservable, useServices } from '../../providers/services';
import type { Services } from '../../services/services';
import { TOUCH_TARGET } from '../../theme/tokens';
import { buildFeature, buildFeatureCollection } from '../MapCanvas/features';
import { buildCasedLineLayers } from '../MapCanvas/layers';
import { MapCanvas, type MapController } from '../MapCanvas/MapCanvas';
import { BackButton } from '../ui/BackButton';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { StatusPill } from '../ui/StatusPill';
import { PinnedText } from '../ui/textScale';
import { SelectionFrame } from './SelectionFrame';
import { SelectionPanel } from './SelectionPanel';
import { useContextMarkers } from './useContextMarkers';
import { useObstacles } from './useObstacles';
import { useOfflineOverlays } from './useOfflineOverlays';
import { useSelection } from './useSelection';

/** Route detail passes its route. Without one, the frame starts where the user was looking. */
export type AddAreaParams =
    { bounds: Bounds; name: string; line: RouteDetail['geometry'] } | undefined;

const DEFAULT_RADIUS_M = 12_000;
/** Below this zoom the Map tab shows most of Finland, and its centre says nothing. */
const MIN_MEANINGFUL_ZOOM = 6;
const CONTROL_MARGIN = 12;
const ATTRIBUTION_HEIGHT = 32;
const ROUTE_LAYERS = buildCasedLineLayers('selection-route');

function getDefaultBounds({ store, lastFix }: Services): Bounds {
    const { camera } = store.getState();
    const center =
        camera && camera.zoom >= MIN_MEANINGFUL_ZOOM ? camera.center : lastFix.getValue();
    const isInFinland = center && containsPosition(FINLAND_BOUNDS, center);
    return getBoundsAround(
        isInFinland ? center : getBoundsCenter(FINLAND_BOUNDS),
        DEFAULT_RADIUS_M,
    );
}

export function AddAreaScreen({
    route: { params },
}: StaticScreenProps<AddAreaParams>): ReactElement {
    const { t } = useTranslation('offline');
    const services = useServices();
    const navigation = useNavigation();
    const areas = useObservable(services.offlineAreas.areas);
    const { describeObstacle } = useObstacles();
    const controlsTop = useSafeAreaInsets().top + CONTROL_MARGIN;
    const insets = { top: controlsTop + TOUCH_TARGET, bottom: 0, left: 0 };
    const [initialBounds] = useState(() => params?.bounds ?? getDefaultBounds(services));
    // Read once: it is a native call, and this screen renders on every frame of a drag.
    const [freeDiskBytes] = useState(services.getFreeDiskBytes);
    const mapRef = useRef<MapController>(null);
    const { selection, setSize, setCamera, setCorners } = useSelection(mapRef, initialBounds, {
        ...insets,
        bottom: ATTRIBUTION_HEIGHT,
    });
    const [isDrawing, setIsDrawing] = useState(false);
    const [restingViewport, setRestingViewport] = useState<Viewport | null>(null);

    const areaOverlays = useOfflineOverlays();
    const markerOverlay = useContextMarkers(restingViewport);
    const overlays = useMemo(() => {
        const data = buildFeatureCollection(params ? [buildFeature(params.line)] : []);
        return [
            ...areaOverlays,
            { id: 'selection-route', data, layers: ROUTE_LAYERS },
            markerOverlay,
        ];
    }, [areaOverlays, markerOverlay, params]);

    function handleCameraIdle(viewport: Viewport): void {
        setCamera(viewport);
        setRestingViewport(viewport);
    }

    const bounds = selection?.bounds ?? initialBounds;
    const estimate = estimateNewArea(bounds, areas, freeDiskBytes);
    const { exceededLimit } = estimate;

    return (
        <View style={styles.fill}>
            <View style={styles.fill} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
                {selection && (
                    <MapCanvas
                        ref={mapRef}
                        initialView={{ camera: selection.camera }}
                        insets={insets}
                        overlays={overlays}
                        isRotationEnabled={false}
                        onCameraChange={setCamera}
                        onCameraIdle={handleCameraIdle}
                    />
                )}
                {selection && (
                    <SelectionFrame
                        frame={selection.frame}
                        isValid={exceededLimit === null}
                        isDrawing={isDrawing}
                        onSpan={setCorners}
                        onDrawEnd={() => setIsDrawing(false)}
                    />
                )}
                {exceededLimit && (
                    <View
                        role="alert"
                        style={[
                            styles.notice,
                            { paddingTop: insets.top, paddingBottom: ATTRIBUTION_HEIGHT },
                        ]}
                    >
                        <PinnedText>
                            <Notice
                                tone="danger"
                                icon="alert-circle-outline"
                                {...describeObstacle(exceededLimit)}
                            />
                        </PinnedText>
                    </View>
                )}
                <View style={[styles.controls, { top: controlsTop }]}>
                    <View style={styles.controlRow}>
                        <BackButton variant="map" />
                        <View style={styles.hint}>
                            <PinnedText>
                                <StatusPill
                                    icon={isDrawing ? 'gesture' : 'cursor-move'}
                                    label={t(isDrawing ? 'selection.drawHint' : 'selection.hint')}
                                />
                            </PinnedText>
                        </View>
                        <IconButton
                            variant="map"
                            icon="vector-rectangle"
                            label={t(isDrawing ? 'selection.stopDrawing' : 'selection.draw')}
                            isActive={isDrawing}
                            onPress={() => setIsDrawing(!isDrawing)}
                        />
                    </View>
                </View>
            </View>
            <PinnedText>
                <SelectionPanel
                    bounds={bounds}
                    estimate={estimate}
                    presetName={params?.name}
                    onAdded={() =>
                        navigation.navigate('Home', { screen: 'Offline' }, { pop: true })
                    }
                />
            </PinnedText>
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    controls: {
        position: 'absolute',
        left: CONTROL_MARGIN,
        right: CONTROL_MARGIN,
        gap: 8,
        pointerEvents: 'box-none',
    },
    controlRow: { flexDirection: 'row', alignItems: 'center', gap: 8, pointerEvents: 'box-none' },
    hint: { flex: 1, alignItems: 'center', pointerEvents: 'none' },
    // In the middle of the frame, where it covers none of the corners.
    notice: {
        position: 'absolute',
        top: 0,
        bottom: 0,
        left: 44,
        right: 44,
        justifyContent: 'center',
        pointerEvents: 'none',
    },
});
