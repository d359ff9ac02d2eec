import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton } from '../ui/BackButton';

/** The back button in the corner of a map. `left` is the width of the side panel, if any. */
export function MapBackButton({ left }: { left: number }): ReactElement {
    const { top } = useSafeAreaInsets();
    return (
        <View style={{ position: 'absolute', top: top + 12, left: left + 16 }}>
            <BackButton variant="map" />
        </View>
    );
}
