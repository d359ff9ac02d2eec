import type { CoreServices } from '../coreServices';
import type { TrackingAdapters } from './adapters';
import { createTracker, type Tracker } from './tracker';

export type { TrackingAdapters };

export interface TrackingServices {
    tracker: Tracker;
}

export function createTrackingServices(
    dependencies: CoreServices & TrackingAdapters,
): TrackingServices {
    return { tracker: createTracker(dependencies) };
}
