import { useNavigation } from '@react-navigation/native';

import type { Bounds } from '../../domain/geometry';

/** Returns a function that goes to the Map tab and fits `bounds` there. */
export function useShowOnMap(): (bounds: Bounds) => void {
    const navigation = useNavigation();
    return (bounds) =>
        navigation.navigate('Home', { screen: 'Map', params: { bounds } }, { pop: true });
}
