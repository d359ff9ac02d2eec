import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Filters } from '../../domain/filters';
import { type Bounds, FINLAND_BOUNDS, type Position } from '../../domain/geometry';
import type { MarkerGroup } from '../../domain/markers/clustering';
import { findOverlappingGroups, findSplitView } from '../../domain/markers/members';
import { getMarkerKey, type Marker } from '../../domain/markers/tile';
import { isClearOfInsets } from '../../domain/markers/viewBox';
import { toPosition } from '../../domain/markers/worldUnits';
import { useFeatureSlots } from '../../providers/featureSlots';
import { useGuestServices } from '../../providers/services';
import { useUserLocation } from '../../providers/useUserLocation';
import { useAppSelector } from '../../store/hooks';
import { MapCanvas, type MapController } from '../MapCanvas/MapCanvas';
import { usePositionOverlay } from '../MapCanvas/usePositionOverlay';
import type { RecordSummary } from '../Record/RecordRow';
import { PinnedText } from '../ui/textScale';
import { ChooserSheet } from './ChooserSheet';
import { MAP_MARGIN } from './FilterChips';
import { ListSheet } from './ListSheet';
import { LocateButton } from './LocateButton';
import { MapHeader } from './MapHeader';
import { SelectedPlaceSheet } from './SelectedPlaceSheet';
import { type SheetName, useMapLayout } from './useMapLayout';
import { useMapViewport } from './useMapViewport';
import { useMarkerOverlays } from './useMarkerOverlays';
import { useLabelRecords } from './useMarkerRecords';
import { type MapNavigation, type MapRoute, usePlaceSelection } from './usePlaceSelection';
import { useShapeOverlays } from './useShapeOverlays';
import { useVisibleMarkers } from './useVisibleMarkers';

export type { MapScreenParams } from './usePlaceSelection';

/** Shows the surroundings of a position, with names. */
const NEARBY_ZOOM = 12;

export function MapScreen(): ReactElement {
    const { store, playHaptic } = useGuestServices();
    const { MapControls, useMapOverlays } = useFeatureSlots();
    const rootNavigation = useNavigation();
    const mapRef = useRef<MapController>(null);
    const [restoredCamera] = useState(store.getState().camera);
    const { viewport, region, handleCameraChange, handleCameraIdle } = useMapViewport();
    const { layouts, expandedListHeight, handleScreenLayout, setSearchControlsHeight } =
        useMapLayout();
    const { placeId, place, selectPlace, clearSelection } = usePlaceSelection();
    const filters = useAppSelector((state) => state.filters);
    const [chooserGroups, setChooserGroups] = useChooserGroups(filters);
    const [isListExpanded, setIsListExpanded] = useState(false);
    const markers = useVisibleMarkers(region, viewport, layouts.list.insets);
    const { zoom = 0, heading = 0 } = viewport ?? {};
    const labels = useLabelRecords(markers.groupsInView, zoom);

    const listName = isListExpanded ? 'expandedList' : 'list';
    const sheetName: SheetName = placeId ? 'place' : chooserGroups ? 'chooser' : listName;
    const { insets, hasSearchControls } = layouts[sheetName];

    function closeSheets(): void {
        setChooserGroups(null);
        clearSelection();
    }

    function showNearby(center: Position): void {
        mapRef.current?.moveTo({ center, zoom: Math.max(zoom, NEARBY_ZOOM), heading });
    }

    function showBounds(bounds: Bounds): void {
        closeSheets();
        mapRef.current?.jumpTo({ bounds }, layouts.list.insets);
    }

    function keepInView(center: Position, nextSheetName: SheetName): void {
        const nextInsets = layouts[nextSheetName].insets;
        if (viewport && !isClearOfInsets(center, viewport, nextInsets)) {
            mapRef.current?.moveTo({ center, zoom, heading }, nextInsets);
        }
    }

    function openMarker(marker: Marker, record?: RecordSummary): void {
        if (marker.routeType) {
            rootNavigation.navigate('RouteDetail', { routeId: marker.id });
        } else {
            selectPlace({ ...marker, ...(record ?? labels[getMarkerKey(marker)]) });
            keepInView(marker, 'place');
        }
    }

    function handleGroupPress(group: MarkerGroup): void {
        playHaptic('selection');
        const overlappingGroups = findOverlappingGroups(markers.groups, group, zoom);
        const splitView = !group.marker && findSplitView(markers.tiles, filters, group, zoom);
        if (splitView) {
            closeSheets();
            mapRef.current?.moveTo({ ...splitView, heading }, layouts[listName].insets);
        } else if (group.marker && overlappingGroups.length === 1) {
            setChooserGroups(null);
            openMarker(group.marker);
        } else {
            clearSelection();
            setChooserGroups(overlappingGroups);
            keepInView(toPosition(group.x, group.y), 'chooser');
        }
    }

    useBoundsParam(showBounds);
    const overlays = [
        ...useMapOverlays(),
        ...useShapeOverlays(viewport),
        ...useMarkerOverlays(markers.groups, labels, place, handleGroupPress),
        usePositionOverlay(useUserLocation({ isWatching: true }).fix),
    ];

    return (
        <View style={styles.screen} onLayout={handleScreenLayout}>
            <MapCanvas
                ref={mapRef}
                initialView={
                    restoredCamera ? { camera: restoredCamera } : { bounds: FINLAND_BOUNDS }
                }
                overlays={overlays}
                insets={insets}
                onCameraChange={handleCameraChange}
                onCameraIdle={handleCameraIdle}
                onPress={closeSheets}
            />
            <PinnedText>
                <MapHeader
                    left={insets.left}
                    viewport={viewport}
                    hiddenUnknownCount={sheetName === listName ? markers.hiddenUnknownCount : 0}
                    hasSearchControls={hasSearchControls}
                    onSearchControlsLayout={setSearchControlsHeight}
                />
            </PinnedText>
            {insets.bottom === layouts.list.insets.bottom && (
                <View style={[styles.controls, { bottom: insets.bottom + MAP_MARGIN }]}>
                    <MapControls />
                    <LocateButton onLocate={showNearby} />
                </View>
            )}
            {placeId ? (
                <SelectedPlaceSheet
                    placeId={placeId}
                    preview={place}
                    onLocate={(details) => {
                        selectPlace(details);
                        showNearby(details);
                    }}
                    onClose={clearSelection}
                />
            ) : chooserGroups ? (
                <ChooserSheet
                    tiles={markers.tiles}
                    groups={chooserGroups}
                    onChoose={openMarker}
                    onClose={closeSheets}
                />
            ) : (
                <ListSheet
                    markers={markers}
                    expandedHeight={expandedListHeight}
                    isExpanded={isListExpanded}
                    onExpandedChange={setIsListExpanded}
                    onOpenMarker={openMarker}
                    onShowFinland={() => showBounds(FINLAND_BOUNDS)}
                />
            )}
        </View>
    );
}

/** The chooser closes when the filters change, because its groups were counted with the old ones. */
function useChooserGroups(
    filters: Filters,
): [MarkerGroup[] | null, (groups: MarkerGroup[] | null) => void] {
    const [chooser, setChooser] = useState<{ groups: MarkerGroup[]; filters: Filters } | null>(
        null,
    );
    return [
        chooser?.filters === filters ? chooser.groups : null,
        (groups) => setChooser(groups && { groups, filters }),
    ];
}

/** Hands over the `bounds` that another screen asked for, once. */
function useBoundsParam(onBounds: (bounds: Bounds) => void): void {
    const navigation = useNavigation<MapNavigation>();
    const bounds = useRoute<MapRoute>().params?.bounds;
    const handleBounds = useEffectEvent(onBounds);
    useEffect(() => {
        if (bounds) {
            handleBounds(bounds);
            navigation.setParams({ bounds: undefined });
        }
    }, [bounds, navigation]);
}

const styles = StyleSheet.create({
    screen: { flex: 1, overflow: 'hidden' },
    controls: { position: 'absolute', right: MAP_MARGIN, gap: 8, pointerEvents: 'box-none' },
});
