import { useObservable } from '@tuvalle/app/src/providers/services';
import type { Permission } from '@tuvalle/app/src/services/location';
import {
    createFakeTrackingAdapters,
    type FakeTrackingAdapters,
} from '@tuvalle/app/test/fakes/tracking';
import { useEffect } from 'react';

import { SelectControl } from '../panel/SelectControl';
import type { DeviceStandIn } from './device';
import { createRouteWalker, SPEEDS_KMH } from './routeWalker';
import { persistObservable, type StandIn } from './standIn';

const PERMISSIONS: Permission[] = ['undetermined', 'granted', 'denied', 'blocked'];

export type TrackingStandIn = StandIn<FakeTrackingAdapters>;

/** Reports the device's position when it moves and once per interval, as a phone's GPS does. */
function connectLocationTask(
    { locationTask }: FakeTrackingAdapters,
    { location }: DeviceStandIn,
): void {
    const repeatFix = (): void => {
        const fix = location.fix.getValue();
        if (fix) {
            void locationTask.emitFix({ ...fix, timestamp: Date.now() });
        }
    };
    let timer: ReturnType<typeof setInterval> | undefined;
    locationTask.options.subscribe((options) => {
        clearInterval(timer);
        if (options) {
            timer = setInterval(repeatFix, options.intervalMs);
            repeatFix();
        }
    });
    location.fix.subscribe((fix) => fix && void locationTask.emitFix(fix));
}

export function createTrackingStandIn(device: DeviceStandIn): TrackingStandIn {
    const adapters = createFakeTrackingAdapters();
    const { locationTask, notifications, brightness, battery, isForeground } = adapters;
    persistObservable('backgroundLocationPermission', locationTask.permission);
    persistObservable('notificationPermission', notifications.permission);
    connectLocationTask(adapters, device);
    brightness.level.subscribe((level) => {
        document.documentElement.style.filter = level === null ? '' : 'brightness(0.7)';
    });

    const walker = createRouteWalker(device);

    const Controls: TrackingStandIn['Controls'] = ({ services: { following } }) => {
        const route = useObservable(following.session)?.route;
        useEffect(() => {
            const session = following.session.getValue();
            return session ? walker.walk(session) : undefined;
        }, [following, route]);
        const options = useObservable(locationTask.options);
        const posted = useObservable(notifications.posted);
        return (
            <>
                <SelectControl
                    label="Walk the followed route, km/h"
                    options={SPEEDS_KMH}
                    observable={walker.speedKmh}
                />
                <SelectControl
                    label="Stray 150 m to the left"
                    options={[false, true]}
                    observable={walker.isOffRoute}
                />
                <SelectControl
                    label="Background location"
                    options={PERMISSIONS}
                    observable={locationTask.permission}
                />
                <SelectControl
                    label="Screen on"
                    options={[true, false]}
                    observable={isForeground}
                />
                <button onClick={() => battery.setValue({ ...battery.getValue(), level: 0.15 })}>
                    Drain the battery to 15%
                </button>
                <span>
                    Background GPS: {options ? `every ${options.intervalMs / 1000} s` : 'off'}
                </span>
                {posted.map(({ id, title, body }) => (
                    <span key={id}>
                        Notification: {title}. {body}
                    </span>
                ))}
            </>
        );
    };

    return { adapters, Controls };
}
