import type { ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';

export function RouteDetailScreen(
    _props: StaticScreenProps<{ routeId: string }>,
): ReactElement | null {
    return null;
}
