import { type StaticScreenProps, usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlaceDetail } from '../../api/types';
import { usePlace } from '../../providers/mapQueries';
import { useIsOnline } from '../../providers/services';
import { ErrorState } from '../ui/ErrorState';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { DirectionsMap } from './DirectionsMap';
import { OriginPicker } from './OriginPicker';
import { useOrigin } from './useOrigin';

export function DirectionsScreen({ route }: StaticScreenProps<{ placeId: string }>): ReactElement {
    const { t } = useTranslation('directions');
    const { data: place, error, refetch } = usePlace(route.params.placeId);
    if (place) {
        return <PlaceDirections key={place.id} place={place} />;
    }
    return (
        <Screen title={t('title')}>
            {error ? <ErrorState error={error} onRetry={refetch} /> : <Skeleton />}
        </Screen>
    );
}

function PlaceDirections({ place }: { place: PlaceDetail }): ReactElement {
    const isOnline = useIsOnline();
    const originState = useOrigin();
    const { origin, locateFailure, isPicking, setIsPicking } = originState;

    // Going back from the picker returns to the directions that it was opened from.
    usePreventRemove(isPicking, () => setIsPicking(false));

    // Suggestions need the server, so offline the map asks for the location instead.
    const needsTypedOrigin = !origin && locateFailure !== null && isOnline;
    return isPicking || needsTypedOrigin ? (
        <OriginPicker place={place} originState={originState} />
    ) : (
        <DirectionsMap place={place} originState={originState} />
    );
}
