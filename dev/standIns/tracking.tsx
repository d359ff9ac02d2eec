import type { TrackingAdapters } from '@tuvalle/app/src/services/tracking/trackingServices';

import type { DeviceStandIn } from './device';
import type { StandIn } from './standIn';

export type TrackingStandIn = StandIn<TrackingAdapters>;

export function createTrackingStandIn(_device: DeviceStandIn): TrackingStandIn {
    return { adapters: {}, Controls: () => null };
}
