import type { ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';

export function PlaceScreen(_props: StaticScreenProps<{ placeId: string }>): ReactElement | null {
    return null;
}
