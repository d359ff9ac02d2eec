import { useNavigation } from '@react-navigation/native';

import { MAX_AREA_COUNT } from '../../domain/offline/limits';
import { useServices } from '../../providers/services';
import { useRequireAccount } from '../Account/useRequireAccount';
import type { AddAreaParams } from './AddAreaScreen';
import { useObstacles } from './useObstacles';

/** Returns a function that opens Add area, or explains why no area can be added now. */
export function useOpenAddArea(): (params?: AddAreaParams) => void {
    const { network, offlineAreas, session } = useServices();
    const navigation = useNavigation();
    const requireAccount = useRequireAccount();
    const { explainObstacle } = useObstacles();

    // It can run after a sign-in, so it reads the services instead of this render's values.
    function openScreen(params: AddAreaParams): void {
        const uid = session.user.getValue()?.uid;
        const areas = offlineAreas.areas.getValue().filter(({ ownerId }) => ownerId === uid);
        if (areas.length >= MAX_AREA_COUNT) {
            explainObstacle('area_count');
        } else if (!network.getValue().isOnline) {
            explainObstacle('no_network');
        } else {
            navigation.navigate('AddArea', params);
        }
    }

    return (params) => requireAccount('offline', () => openScreen(params));
}
