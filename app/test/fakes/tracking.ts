import type { TrackingAdapters } from '../../src/services/tracking/trackingServices';

export function createFakeTrackingAdapters(): TrackingAdapters {
    return {};
}
