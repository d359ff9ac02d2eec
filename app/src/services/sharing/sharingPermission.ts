import type { CoreServices } from '../coreServices';
import type { Permission } from '../location';
import type { TrackingAdapters } from '../tracking/adapters';

type Dependencies = Pick<CoreServices, 'location' | 'locationPermission'> &
    Pick<TrackingAdapters, 'locationTask' | 'notifications'>;

/** Sharing needs both location permissions. Returns the state of the first one that is missing. */
export async function getSharingPermission(dependencies: Dependencies): Promise<Permission> {
    const foreground = await dependencies.location.getPermission();
    return foreground === 'granted' ? dependencies.locationTask.getPermission() : foreground;
}

/**
 * Asks in the order that the systems require: foreground location, background location, then
 * notifications, which sharing can do without. `explainBackground` resolves to false to cancel.
 */
export async function requestSharingPermission(
    { location, locationPermission, locationTask, notifications }: Dependencies,
    explainBackground: () => Promise<boolean>,
): Promise<Permission> {
    const foreground = await location.requestPermission();
    locationPermission.setValue(foreground);
    if (foreground !== 'granted') {
        return foreground;
    }
    let background = await locationTask.getPermission();
    const canAsk = background === 'undetermined' || background === 'denied';
    if (canAsk && (await explainBackground())) {
        background = await locationTask.requestPermission();
    }
    if (background === 'granted') {
        await notifications.requestPermission();
    }
    return background;
}
