import type { CoreServices } from '../coreServices';
import type { TrackingAdapters } from './adapters';
import { createFollowingService, type FollowingService } from './following';
import { createTracker, type Tracker } from './tracker';

export type { TrackingAdapters };

export interface TrackingServices {
    tracker: Tracker;
    following: FollowingService;
}

export function createTrackingServices(
    dependencies: CoreServices & TrackingAdapters,
): TrackingServices {
    const tracker = createTracker(dependencies);
    return { tracker, following: createFollowingService({ ...dependencies, tracker }) };
}
