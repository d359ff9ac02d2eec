import type { AccountServices } from '../account/accountServices';
import type { CoreServices } from '../coreServices';
import type { TrackingAdapters, TrackingServices } from '../tracking/trackingServices';

export type SharingServices = object;

export function createSharingServices(
    _dependencies: CoreServices & AccountServices & TrackingAdapters & TrackingServices,
): SharingServices {
    return {};
}
