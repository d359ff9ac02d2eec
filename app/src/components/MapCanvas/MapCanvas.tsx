import { useTheme } from '@react-navigation/native';
import { type ReactElement, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import {
    type Camera,
    type CameraTarget,
    type MapInsets,
    resolveCamera,
    type Size,
} from '../../domain/camera';
import { useGuestServices, useIsOnline } from '../../providers/services';
import type { MapViewHandle, MapViewProps } from '../../services/mapView';
import { useAppSelector } from '../../store/hooks';
import { buildNightShadeOverlay } from './nightShade';

const MOVE_DURATION_MS = 500;

export const NO_INSETS: MapInsets = { top: 0, bottom: 0, left: 0 };

export interface MapController {
    /** Centres `target` in the part of the map that `insets`, or else the map's own, leave. */
    moveTo(target: CameraTarget, insets?: MapInsets): void;
    /** `moveTo` without animation, which iOS drops while another screen covers the map. */
    jumpTo(target: CameraTarget, insets?: MapInsets): void;
}

type ForwardedProps =
    'overlays' | 'insets' | 'onCameraChange' | 'onCameraIdle' | 'onUserMove' | 'onPress';

interface MapCanvasProps extends Pick<MapViewProps, ForwardedProps> {
    ref?: Ref<MapController>;
    /** A target is centred between the insets; a `camera` is restored exactly. */
    initialView: CameraTarget | { camera: Camera };
    isRotationEnabled?: boolean;
}

/** The map, filling its parent, with the theme, battery mode and reduced motion applied. */
export function MapCanvas({
    ref,
    initialView,
    overlays,
    insets,
    isRotationEnabled = true,
    ...handlers
}: MapCanvasProps): ReactElement {
    const { MapView } = useGuestServices();
    const { dark: isDark } = useTheme();
    const isOnline = useIsOnline();
    const isBatteryMode = useAppSelector((state) => state.preferences.isBatteryMode);
    const hasEffects = !useReducedMotion() && !isBatteryMode;
    const viewRef = useRef<MapViewHandle>(null);
    const [size, setSize] = useState<Size | null>(null);
    const [earlyTarget, setEarlyTarget] = useState<CameraTarget | null>(null);

    function setCamera(target: CameraTarget, targetInsets: MapInsets, durationMs: number): void {
        if (size) {
            viewRef.current?.setCamera(resolveCamera(target, size, targetInsets), durationMs);
        } else {
            setEarlyTarget(target);
        }
    }

    useImperativeHandle(ref, () => ({
        moveTo: (target, targetInsets = insets) =>
            setCamera(target, targetInsets, hasEffects ? MOVE_DURATION_MS : 0),
        jumpTo: (target, targetInsets = insets) => setCamera(target, targetInsets, 0),
    }));

    const view = earlyTarget ?? initialView;
    return (
        <View
            testID="map"
            style={StyleSheet.absoluteFill}
            // A covered screen can report a zero size, which no camera fits.
            onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
        >
            {size && (
                <MapView
                    ref={viewRef}
                    initialCamera={
                        'camera' in view ? view.camera : resolveCamera(view, size, insets)
                    }
                    overlays={[buildNightShadeOverlay(isDark), ...overlays]}
                    insets={insets}
                    hasEffects={hasEffects}
                    isOnline={isOnline}
                    isRotationEnabled={isRotationEnabled}
                    {...handlers}
                />
            )}
        </View>
    );
}
