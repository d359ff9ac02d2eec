import type { TrackingAdapters } from '../services/tracking/trackingServices';

export function createTrackingAdapters(): TrackingAdapters {
    return {};
}
