import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type RouteProp, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { Bounds } from '../../domain/geometry';
import type { PlacePreview } from '../Place/placePreview';

/** The selection is a route parameter, so that the web map's address includes it. */
export type MapScreenParams = { bounds?: Bounds; placeId?: string } | undefined;

type MapParamList = { Map: MapScreenParams };
export type MapRoute = RouteProp<MapParamList>;
export type MapNavigation = BottomTabNavigationProp<MapParamList>;

export type SelectedPlace = PlacePreview & { id: string };

interface PlaceSelection {
    placeId: string | undefined;
    /** Undefined while a place that was opened from a link is loading. */
    place: SelectedPlace | undefined;
    selectPlace: (place: SelectedPlace) => void;
    clearSelection: () => void;
}

export function usePlaceSelection(): PlaceSelection {
    const navigation = useNavigation<MapNavigation>();
    const placeId = useRoute<MapRoute>().params?.placeId;
    const [place, setPlace] = useState<SelectedPlace>();
    const selectPlace = useCallback(
        (selected: SelectedPlace) => {
            setPlace(selected);
            navigation.setParams({ placeId: selected.id });
        },
        [navigation],
    );
    const clearSelection = useCallback(
        () => navigation.setParams({ placeId: undefined }),
        [navigation],
    );
    return {
        placeId,
        place: place?.id === placeId ? place : undefined,
        selectPlace,
        clearSelection,
    };
}
