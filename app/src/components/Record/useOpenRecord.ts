import { useNavigation } from '@react-navigation/native';

import type { RecordSummary } from './RecordRow';

/** Returns a function that opens a place's or a route's screen on top of the current one. */
export function useOpenRecord(): (record: RecordSummary) => void {
    const navigation = useNavigation();
    return (record) =>
        'category' in record
            ? navigation.navigate('PlaceDetail', { placeId: record.id })
            : navigation.navigate('RouteDetail', { routeId: record.id });
}
