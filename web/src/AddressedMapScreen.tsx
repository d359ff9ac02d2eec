import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { MapScreen, type MapScreenParams } from '@tuvalle/app/src/components/Map/MapScreen';
import { useAppSelector } from '@tuvalle/app/src/store/hooks';
import { type ReactElement, useEffect } from 'react';

import { formatViewAddress } from './viewAddress';

/** The Map screen, with its camera and filters mirrored into the address. */
export function AddressedMapScreen(): ReactElement {
    const navigation = useNavigation();
    const { params } = useRoute();
    const camera = useAppSelector((state) => state.camera);
    const filters = useAppSelector((state) => state.filters);

    // Opening a place only replaces the address. A copy of the history entry lets Back close it.
    const hasSelection = (params as MapScreenParams)?.placeId !== undefined;
    useEffect(() => {
        if (hasSelection && !new URLSearchParams(location.search).has('placeId')) {
            history.pushState(history.state, '');
        }
    }, [hasSelection]);

    useEffect(() => {
        const expected = camera ? formatViewAddress({ camera, filters }) : {};
        const current: Record<string, unknown> = { ...params };
        if (Object.entries(expected).some(([name, value]) => current[name] !== value)) {
            navigation.dispatch(CommonActions.setParams(expected));
        }
    }, [camera, filters, navigation, params]);

    return <MapScreen />;
}
