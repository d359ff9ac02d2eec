import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapInsets } from '../../domain/camera';
import { useMapInsets } from '../MapSheet/useSheetLayout';
import { PLACE_SHEET_HEIGHT } from '../Place/PlaceSheet';
import { CHOOSER_HEIGHT } from './ChooserSheet';
import { COLLAPSED_LIST_HEIGHT } from './ListSheet';
import { SEARCH_CONTROLS_HEIGHT } from './MapHeader';

/** With less map than this between them and a sheet, the search bar and the chips make way. */
const MIN_MAP_HEIGHT = 160;
const EXPANDED_LIST_SHARE = 0.55;

export type SheetName = 'list' | 'expandedList' | 'chooser' | 'place';

interface SheetLayout {
    insets: MapInsets;
    hasSearchControls: boolean;
}

interface MapLayout {
    layouts: Record<SheetName, SheetLayout>;
    expandedListHeight: number;
    handleScreenLayout: (event: LayoutChangeEvent) => void;
    setSearchControlsHeight: (height: number) => void;
}

/** Returns what covers the map while each sheet is open. */
export function useMapLayout(): MapLayout {
    const safeAreaTop = useSafeAreaInsets().top;
    const [screenHeight, setScreenHeight] = useState(useWindowDimensions().height);
    const [searchControlsHeight, setSearchControlsHeight] = useState(SEARCH_CONTROLS_HEIGHT);
    const expandedListHeight = Math.round(screenHeight * EXPANDED_LIST_SHARE);
    const top = safeAreaTop + searchControlsHeight;

    function fitSearchControls(insets: MapInsets): SheetLayout {
        const hasSearchControls = screenHeight - top - insets.bottom >= MIN_MAP_HEIGHT;
        return {
            insets: hasSearchControls ? insets : { ...insets, top: safeAreaTop },
            hasSearchControls,
        };
    }

    return {
        expandedListHeight,
        layouts: {
            list: { insets: useMapInsets(top, COLLAPSED_LIST_HEIGHT), hasSearchControls: true },
            expandedList: fitSearchControls(useMapInsets(top, expandedListHeight)),
            chooser: fitSearchControls(useMapInsets(top, CHOOSER_HEIGHT)),
            place: fitSearchControls(useMapInsets(top, PLACE_SHEET_HEIGHT)),
        },
        // A covered screen can report a zero size.
        handleScreenLayout: ({ nativeEvent: { layout } }) =>
            layout.height > 0 && setScreenHeight(layout.height),
        setSearchControlsHeight,
    };
}
