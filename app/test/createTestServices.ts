import { randomUUID } from 'node:crypto';

import type { NetworkState } from '../src/services/coreServices';
import { createObservable } from '../src/services/observable';
import { type Adapters, createServices } from '../src/services/services';
import { createFakeAccountAdapters } from './fakes/account';
import { createFakeLocation } from './fakes/location';
import { FakeMapView } from './fakes/MapView';
import { createFakeOfflineAdapters } from './fakes/offline';
import { createFakeServer } from './fakes/server';
import { openMemoryConnection } from './fakes/sqlConnection';
import { createFakeTrackingAdapters } from './fakes/tracking';

/** The real services over fake adapters. Call `createServices(adapters)` again for a restart. */
export function createTestServices(overrides: Partial<Adapters> = {}) {
    const server = createFakeServer();
    const connection = openMemoryConnection();
    const fakes = {
        apiUrl: 'https://tuvalle.example',
        fetch: async (request: Request) => {
            if (!fakes.network.getValue().isOnline) {
                throw new TypeError('Network request failed');
            }
            return server.fetch(request);
        },
        MapView: FakeMapView,
        location: createFakeLocation(overrides.getTime ?? Date.now),
        network: createObservable<NetworkState>({ isOnline: true, isMetered: false }),
        deviceLanguageTags: ['en-GB'],
        getTime: () => Date.now(),
        createUuid: () => randomUUID(),
        playHaptic: jest.fn(),
        copyText: jest.fn().mockResolvedValue(undefined),
        shareText: jest.fn().mockResolvedValue('shared'),
        shareFile: jest.fn().mockResolvedValue(undefined),
        openUrl: jest.fn().mockResolvedValue(undefined),
        openSettings: jest.fn().mockResolvedValue(undefined),
        openDatabase: () => connection,
        ...createFakeAccountAdapters(),
        ...createFakeTrackingAdapters(),
        ...createFakeOfflineAdapters(),
    };
    const adapters: Adapters = { ...fakes, ...overrides };
    return { server, fakes, adapters, services: createServices(adapters) };
}
