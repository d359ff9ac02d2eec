import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { usePlace } from '../../providers/mapQueries';
import { PlaceSheet } from '../Place/PlaceSheet';
import { useAndroidBack } from './useAndroidBack';
import type { SelectedPlace } from './usePlaceSelection';

interface SelectedPlaceSheetProps {
    placeId: string;
    preview: SelectedPlace | undefined;
    /** Reports a place that had no preview, so that the map can move to it. */
    onLocate: (place: SelectedPlace) => void;
    onClose: () => void;
}

export function SelectedPlaceSheet({
    placeId,
    preview,
    onLocate,
    onClose,
}: SelectedPlaceSheetProps): ReactElement {
    const { data: details } = usePlace(placeId);
    const locatePlace = useEffectEvent(onLocate);
    useEffect(() => {
        if (details && !preview) {
            locatePlace(details);
        }
    }, [details, preview]);
    useAndroidBack(onClose);
    return <PlaceSheet placeId={placeId} preview={preview} onClose={onClose} />;
}
