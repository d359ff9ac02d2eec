import { useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapViewProps } from '../../src/services/mapView';

/** Exposes its props on the element `map-view`, for `fireEvent(map, 'cameraIdle', viewport)`. */
export function FakeMapView({ ref, ...props }: MapViewProps) {
    useImperativeHandle(ref, () => ({ setCamera: () => undefined }));
    return <View testID="map-view" {...props} />;
}
