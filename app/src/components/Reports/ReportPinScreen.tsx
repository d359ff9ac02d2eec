import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Camera, CameraTarget } from '../../domain/camera';
import { containsPosition, FINLAND_BOUNDS, type Position } from '../../domain/geometry';
import { useToast } from '../../providers/toasts';
import { useUserLocation } from '../../providers/useUserLocation';
import { useAppSelector } from '../../store/hooks';
import { MapCanvas, type MapController, NO_INSETS } from '../MapCanvas/MapCanvas';
import { usePositionOverlay } from '../MapCanvas/usePositionOverlay';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';

const PIN_ZOOM = 14;
// Below this zoom one point on the screen is more than about 20 m on the ground.
const MIN_PIN_ZOOM = 11;
const TAP_ZOOM_STEP = 3;
const PIN_SIZE = 56;

function getPinState(camera: Camera | null): 'tooFar' | 'outside' | 'ready' {
    if (!camera || camera.zoom < MIN_PIN_ZOOM) {
        return 'tooFar';
    }
    return containsPosition(FINLAND_BOUNDS, camera.center) ? 'ready' : 'outside';
}

/** The pin stays at the centre and the map moves under it, so no finger hides the spot. */
export function ReportPinScreen({ route }: StaticScreenProps<{ start?: Position }>): ReactElement {
    const { start } = route.params;
    const { t } = useTranslation('reports');
    const navigation = useNavigation();
    const showToast = useToast();
    const { fix, locate } = useUserLocation({ isWatching: true });
    const positionOverlay = usePositionOverlay(fix);
    const mainCamera = useAppSelector((state) => state.camera);
    const mapRef = useRef<MapController>(null);
    const [camera, setCamera] = useState<Camera | null>(null);
    const [isLocating, setIsLocating] = useState(false);
    const pinState = getPinState(camera);
    const initialView: CameraTarget = start
        ? { center: start, zoom: PIN_ZOOM }
        : (mainCamera ?? { bounds: FINLAND_BOUNDS });

    async function moveToUser(): Promise<void> {
        setIsLocating(true);
        const result = await locate();
        setIsLocating(false);
        if (result.status === 'located') {
            mapRef.current?.moveTo({ center: result.fix, zoom: PIN_ZOOM });
        } else {
            showToast({ message: t(`pin.${result.status}`) });
        }
    }

    function moveToTap(center: Position): void {
        const zoom = camera?.zoom ?? PIN_ZOOM;
        mapRef.current?.moveTo({ center, zoom: zoom < MIN_PIN_ZOOM ? zoom + TAP_ZOOM_STEP : zoom });
    }

    function confirmPin(): void {
        const pin = camera && { lat: camera.center.lat, lon: camera.center.lon };
        navigation.dispatch(StackActions.popTo('Report', { pin }, { merge: true }));
    }

    return (
        <Screen
            title={t('pin.title')}
            isScrollable={false}
            footer={
                <>
                    <Text color="secondaryText" style={styles.hint}>
                        {t(`pin.${pinState}`)}
                    </Text>
                    <Button
                        label={t('pin.confirm')}
                        isDisabled={pinState !== 'ready'}
                        onPress={confirmPin}
                    />
                </>
            }
        >
            <MapCanvas
                ref={mapRef}
                initialView={initialView}
                insets={NO_INSETS}
                overlays={[positionOverlay]}
                isRotationEnabled={false}
                onCameraChange={setCamera}
                onCameraIdle={setCamera}
                onPress={moveToTap}
            />
            <View pointerEvents="none" style={styles.pin}>
                <Icon name="map-marker" size={PIN_SIZE} color="dangerFill" />
            </View>
            <View style={styles.locate}>
                <IconButton
                    icon="crosshairs-gps"
                    label={t('pin.locate')}
                    variant="map"
                    isLoading={isLocating}
                    onPress={moveToUser}
                />
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    hint: { textAlign: 'center' },
    pin: {
        position: 'absolute',
        left: '50%',
        bottom: '50%',
        marginLeft: -PIN_SIZE / 2,
        // The glyph's tip is a twelfth of its size above its lower edge.
        marginBottom: -PIN_SIZE / 12,
    },
    locate: { position: 'absolute', right: 16, bottom: 48 },
});
