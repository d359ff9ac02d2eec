import type { CoreServices } from '../coreServices';

export type TrackingAdapters = object;

export type TrackingServices = object;

export function createTrackingServices(
    _dependencies: CoreServices & TrackingAdapters,
): TrackingServices {
    return {};
}
