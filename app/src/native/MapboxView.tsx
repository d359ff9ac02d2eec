import { Camera, Images, type MapState, MapView, RasterDemSource, Terrain } from '@rnmapbox/maps';
import {
    Fragment,
    type ReactElement,
    useEffect,
    useImperativeHandle,
    useRef,
    useState,
} from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual } from 'react-redux';

import { type Camera as CameraValue, MAX_ZOOM, MIN_ZOOM, type Viewport } from '../domain/camera';
import type { MapViewProps } from '../services/mapView';
import { initializeMapbox, MAPBOX_STYLE_URL } from './mapbox';
import { MapboxOverlay } from './MapboxOverlay';
import { SPRITE_IMAGES } from './spriteImages';

const TERRAIN_URL = 'mapbox://mapbox.mapbox-terrain-dem-v1';
const TERRAIN_STYLE = { exaggeration: 1.3 };
const ORNAMENT_MARGIN = 10;
const LOGO_WIDTH = 92;
// The idle event waits for tiles, which never finish loading on a poor connection.
const CAMERA_SETTLE_MS = 150;

type CameraState = MapState['properties'];

function toViewport({ center, zoom, heading, bounds }: CameraState): Viewport {
    return {
        center: { lat: center[1], lon: center[0] },
        zoom,
        heading,
        bounds: [bounds.sw[0], bounds.sw[1], bounds.ne[0], bounds.ne[1]],
    };
}

function toCameraStop({ center, zoom, heading }: CameraValue): {
    centerCoordinate: number[];
    zoomLevel: number;
    heading: number;
} {
    return { centerCoordinate: [center.lon, center.lat], zoomLevel: zoom, heading };
}

export function MapboxView(props: MapViewProps): ReactElement | null {
    const { ref, initialCamera, overlays, insets, hasEffects, isOnline, isRotationEnabled } = props;
    const mapRef = useRef<MapView>(null);
    const cameraRef = useRef<Camera>(null);
    const settleTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
    // Undefined before the first camera event, and null during a move.
    const restingBounds = useRef<Viewport['bounds'] | null>(undefined);
    const [isInitialized, setIsInitialized] = useState(false);
    const [defaultCamera, setDefaultCamera] = useState(() => toCameraStop(initialCamera));
    const [isTilted, setIsTilted] = useState(false);
    const safeArea = useSafeAreaInsets();

    useEffect(() => {
        void initializeMapbox().then(() => setIsInitialized(true));
        return () => clearTimeout(settleTimer.current);
    }, []);

    useEffect(() => {
        if (!hasEffects && isTilted) {
            cameraRef.current?.setCamera({ pitch: 0, animationDuration: 0, animationMode: 'none' });
        }
    }, [hasEffects, isTilted]);

    useImperativeHandle(ref, () => ({
        setCamera: (camera, animationDuration) => {
            if (cameraRef.current) {
                const animationMode = animationDuration > 0 ? 'easeTo' : 'none';
                cameraRef.current.setCamera({
                    ...toCameraStop(camera),
                    animationDuration,
                    animationMode,
                });
            } else {
                setDefaultCamera(toCameraStop(camera));
            }
        },
    }));

    function handleIdle(camera: CameraState): void {
        clearTimeout(settleTimer.current);
        setIsTilted(camera.pitch > 0);
        const viewport = toViewport(camera);
        // Mapbox also goes idle after drawing new data, such as each fix.
        if (!shallowEqual(viewport.bounds, restingBounds.current)) {
            restingBounds.current = viewport.bounds;
            props.onCameraIdle?.(viewport);
        }
    }

    function handleCameraChange({ properties: camera, gestures }: MapState): void {
        if (gestures.isGestureActive) {
            props.onUserMove?.();
        }
        restingBounds.current = null;
        props.onCameraChange?.(toViewport(camera));
        clearTimeout(settleTimer.current);
        settleTimer.current = setTimeout(() => handleIdle(camera), CAMERA_SETTLE_MS);
    }

    /** iOS sets the initial camera before it sends camera events, so only idle would report it. */
    async function reportInitialCamera(): Promise<void> {
        const map = mapRef.current;
        if (Platform.OS === 'ios' && map) {
            const [center, zoom, [ne, sw]] = await Promise.all([
                map.getCenter(),
                map.getZoom(),
                map.getVisibleBounds(),
            ]);
            if (restingBounds.current === undefined) {
                const { heading } = defaultCamera;
                handleIdle({ center, zoom, heading, pitch: 0, bounds: { ne, sw } });
            }
        }
    }

    if (!isInitialized) {
        return null;
    }
    // iOS measures ornament margins from the safe area; Android from the edge of the view.
    const safeAreaTop = Platform.OS === 'ios' ? safeArea.top : 0;
    const top = Math.max(0, insets.top - safeAreaTop) + ORNAMENT_MARGIN;
    const bottom = insets.bottom + ORNAMENT_MARGIN;
    const left = insets.left + ORNAMENT_MARGIN;
    return (
        <MapView
            ref={mapRef}
            style={StyleSheet.absoluteFill}
            styleURL={MAPBOX_STYLE_URL}
            projection="mercator"
            rotateEnabled={isRotationEnabled}
            pitchEnabled={hasEffects && isRotationEnabled}
            gestureSettings={{ panDecelerationFactor: hasEffects ? 0.998 : 0 }}
            compassEnabled
            compassFadeWhenNorth
            compassPosition={{ top, right: ORNAMENT_MARGIN }}
            scaleBarUnits="metric"
            scaleBarPosition={{ bottom: bottom + 32, left }}
            logoPosition={{ bottom, left }}
            attributionPosition={{ bottom, left: left + LOGO_WIDTH }}
            onCameraChanged={handleCameraChange}
            onMapIdle={({ properties }) => handleIdle(properties)}
            onDidFinishLoadingStyle={() => void reportInitialCamera().catch(console.warn)}
            onPress={({ geometry: { coordinates } }) =>
                props.onPress?.({ lat: coordinates[1], lon: coordinates[0] })
            }
        >
            <Camera
                ref={cameraRef}
                defaultSettings={defaultCamera}
                minZoomLevel={MIN_ZOOM}
                maxZoomLevel={MAX_ZOOM}
            />
            <Images images={SPRITE_IMAGES} />
            {hasEffects && isOnline && isTilted && (
                <RasterDemSource id="terrain" url={TERRAIN_URL} tileSize={514} maxZoomLevel={14}>
                    <Terrain style={TERRAIN_STYLE} />
                </RasterDemSource>
            )}
            {/* Mapbox stacks layers in the order they mount, so a changed list mounts again. */}
            <Fragment key={overlays.map(({ id }) => id).join()}>
                {overlays.map((overlay) => (
                    <MapboxOverlay key={overlay.id} {...overlay} />
                ))}
            </Fragment>
        </MapView>
    );
}
