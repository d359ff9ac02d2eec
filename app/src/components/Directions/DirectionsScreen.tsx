import type { ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';

export function DirectionsScreen(
    _props: StaticScreenProps<{ placeId: string }>,
): ReactElement | null {
    return null;
}
