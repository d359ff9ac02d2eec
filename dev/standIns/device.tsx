import type { CoreAdapters } from '@tuvalle/app/src/services/coreServices';
import type { Permission } from '@tuvalle/app/src/services/location';
import { createObservable, type MutableObservable } from '@tuvalle/app/src/services/observable';
import { createFakeLocation, type FakeLocation } from '@tuvalle/app/test/fakes/location';
import { createBrowserAdapters } from '@tuvalle/web/src/browserAdapters';

import { SelectControl } from '../panel/SelectControl';
import { createPersistentObservable, persistObservable, type StandIn } from './standIn';

const CONNECTIONS = ['wifi', 'mobile', 'silent', 'airplane'] as const;
const PERMISSIONS: Permission[] = ['undetermined', 'granted', 'denied', 'blocked'];
const KUOPIO = { lat: 62.8924, lon: 27.677 };

/** `silent` is a connection that is up but carries nothing. */
export type Connection = (typeof CONNECTIONS)[number];

export interface DeviceStandIn extends StandIn<CoreAdapters> {
    connection: MutableObservable<Connection>;
    location: FakeLocation;
    /** What the app has handed to other apps, oldest first. */
    openedUrls: string[];
    sharedTexts: string[];
}

function waitForAbort(signal: AbortSignal): Promise<never> {
    return new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(signal.reason)),
    );
}

export function createDeviceStandIn(apiUrl: string): DeviceStandIn {
    const browser = createBrowserAdapters(apiUrl);
    const connection = createPersistentObservable<Connection>('connection', 'wifi');
    const toNetworkState = (value: Connection): { isOnline: boolean; isMetered: boolean } => ({
        isOnline: value !== 'airplane',
        isMetered: value === 'mobile',
    });
    const network = createObservable(toNetworkState(connection.getValue()));
    connection.subscribe((value) => network.setValue(toNetworkState(value)));

    const location = createFakeLocation(browser.getTime);
    location.emitFix(KUOPIO);
    persistObservable('locationPermission', location.permission);
    persistObservable('fix', location.fix);

    const openedUrls: string[] = [];
    const sharedTexts: string[] = [];
    const adapters: CoreAdapters = {
        ...browser,
        network,
        location,
        fetch: async (request, options) => {
            if (connection.getValue() === 'airplane') {
                throw new TypeError('Network request failed');
            }
            return connection.getValue() === 'silent'
                ? waitForAbort(options?.signal ?? request.signal)
                : browser.fetch(request, options);
        },
        shareText: (text) => {
            sharedTexts.push(text);
            return browser.shareText(text);
        },
        openUrl: async (url) => {
            openedUrls.push(url);
            console.info(`A phone would open ${url}`);
        },
    };

    const Controls: DeviceStandIn['Controls'] = ({ services }) => (
        <>
            <SelectControl label="Connection" options={CONNECTIONS} observable={connection} />
            <SelectControl
                label="Location permission"
                options={PERMISSIONS}
                observable={location.permission}
            />
            <button
                onClick={() => location.emitFix(services.store.getState().camera?.center ?? KUOPIO)}
            >
                Stand at the centre of the map
            </button>
            <button onClick={() => location.fix.setValue(null)}>Lose the GPS signal</button>
        </>
    );

    return { adapters, Controls, connection, location, openedUrls, sharedTexts };
}
