import type BottomSheet from '@gorhom/bottom-sheet';
import { type ReactElement, useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { PlaceDetail } from '../../api/types';
import type { CameraTarget } from '../../domain/camera';
import { getBounds, type Position } from '../../domain/geometry';
import { useIsOnline } from '../../providers/services';
import { useUserLocation } from '../../providers/useUserLocation';
import type { Directions } from '../../services/directions/directionsService';
import { getHandOffTarget } from '../../services/directions/handOff';
import { createStyles } from '../../theme/theme';
import { PAGE_MARGIN } from '../../theme/tokens';
import { MapCanvas, type MapController } from '../MapCanvas/MapCanvas';
import { usePositionOverlay } from '../MapCanvas/usePositionOverlay';
import { MapSheet } from '../MapSheet/MapSheet';
import { useHasSidePanel, useMapInsets } from '../MapSheet/useSheetLayout';
import { PinnedText } from '../ui/textScale';
import { useDirections } from './directionsQueries';
import { DirectionsSummary } from './DirectionsSummary';
import { DirectionsToolbar, TOOLBAR_HEIGHT } from './DirectionsToolbar';
import { HandOffButton } from './HandOffButton';
import { StepList } from './StepList';
import { useDirectionsOverlays } from './useDirectionsOverlays';
import type { OriginState } from './useOrigin';

const SUMMARY_HEIGHT = 300;
const MAX_SHEET_SHARE = 0.46;
// The scale bar and the attribution, which must not cover either end of the trip.
const ORNAMENT_HEIGHT = 44;
const PLACE_ZOOM = 12;

interface DirectionsMapProps {
    place: PlaceDetail;
    originState: OriginState;
}

function framePositions(positions: Position[], directions?: Directions): CameraTarget {
    const line = directions?.geometry.coordinates ?? [];
    return { bounds: getBounds([...positions.map(({ lat, lon }) => [lon, lat]), ...line]) };
}

export function DirectionsMap({ place, originState }: DirectionsMapProps): ReactElement {
    const styles = useStyles();
    const safeArea = useSafeAreaInsets();
    const hasSidePanel = useHasSidePanel();
    const isOnline = useIsOnline();
    const mapRef = useRef<MapController>(null);
    const sheetRef = useRef<BottomSheet>(null);
    const [mapHeight, setMapHeight] = useState(useWindowDimensions().height);
    const sheetHeight = Math.min(SUMMARY_HEIGHT, Math.round(mapHeight * MAX_SHEET_SHARE));
    const insets = useMapInsets(safeArea.top + TOOLBAR_HEIGHT, sheetHeight);

    const { origin } = originState;
    const { fix } = useUserLocation({ isWatching: true });
    const query = useDirections(origin, place);
    const directions = query.data;
    const isUnroutable = !isOnline || (query.isError && !directions);
    // Offline the user is on the move; after a failure the question was about the origin.
    const bearingStart = isOnline && origin?.name ? origin : (fix ?? origin);
    const straightLineStart = isUnroutable ? bearingStart : null;
    const overlays = [
        ...useDirectionsOverlays(place, directions, directions ? null : straightLineStart),
        usePositionOverlay(fix),
    ];

    const overview = useMemo(
        () =>
            origin
                ? framePositions([origin, place], directions)
                : { center: place, zoom: PLACE_ZOOM },
        [origin, place, directions],
    );
    const moveCamera = (target: CameraTarget): void =>
        mapRef.current?.moveTo(target, {
            ...insets,
            bottom: insets.bottom + ORNAMENT_HEIGHT,
        });
    function showOnMap(target: CameraTarget): void {
        sheetRef.current?.snapToIndex(0);
        moveCamera(target);
    }
    const showOverview = useEffectEvent(() => moveCamera(overview));
    useEffect(() => showOverview(), [overview, mapHeight]);

    const footer = (
        <View style={[styles.footer, { paddingBottom: 12 + safeArea.bottom }]}>
            <PinnedText>
                <HandOffButton target={getHandOffTarget(place, directions)} />
            </PinnedText>
        </View>
    );
    return (
        <>
            <View
                style={styles.map}
                // A covered screen can report a zero size.
                onLayout={({ nativeEvent: { layout } }) =>
                    layout.height > 0 && setMapHeight(layout.height)
                }
            >
                <MapCanvas
                    ref={mapRef}
                    initialView={overview}
                    overlays={overlays}
                    insets={insets}
                />
                <PinnedText>
                    <DirectionsToolbar
                        left={insets.left}
                        originState={originState}
                        onShowOverview={() => showOnMap(overview)}
                    />
                </PinnedText>
                <MapSheet ref={sheetRef} snapPoints={[sheetHeight, '100%']}>
                    <StepList
                        directions={directions}
                        onShowStep={(step) => showOnMap(framePositions([step]))}
                        header={
                            <DirectionsSummary
                                place={place}
                                originState={originState}
                                query={query}
                                straightLineStart={straightLineStart}
                                onShowWalk={(roadEnd) =>
                                    showOnMap(framePositions([roadEnd, place]))
                                }
                            />
                        }
                    />
                    {hasSidePanel && footer}
                </MapSheet>
            </View>
            {!hasSidePanel && footer}
        </>
    );
}

const useStyles = createStyles((colors) => ({
    map: { flex: 1, overflow: 'hidden' },
    footer: {
        paddingTop: 11,
        paddingHorizontal: PAGE_MARGIN,
        borderTopWidth: 1,
        borderTopColor: colors.border,
        backgroundColor: colors.card,
    },
}));
