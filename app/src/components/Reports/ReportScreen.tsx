import type { ReactElement } from 'react';
import type { StaticScreenProps } from '@react-navigation/native';

export function ReportScreen(
    _props: StaticScreenProps<{ placeId?: string } | undefined>,
): ReactElement | null {
    return null;
}
