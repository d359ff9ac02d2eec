import { randomUUID } from 'node:crypto';

import type { NetworkState } from '../src/services/coreServices';
import type { Lifetime } from '../src/services/lifetime';
import { createObservable } from '../src/services/observable';
import { type Adapters, createServices } from '../src/services/services';
import { createFakeAccountAdapters } from './fakes/account';
import { createFakeLocation } from './fakes/location';
import { FakeMapView } from './fakes/MapView';
import { createFakeOfflineAdapters } from './fakes/offline';
import { createFakeServer } from './fakes/server';
import { openMemoryConnection } from './fakes/sqlConnection';
import { createFakeTrackingAdapters } from './fakes/tracking';

const lifetimes: Lifetime[] = [];

function endLifetimes() {
    lifetimes.splice(0).forEach((lifetime) => lifetime.end());
}

afterEach(endLifetimes);

function startServices(adapters: Adapters) {
    const services = createServices(adapters);
    lifetimes.push(services.lifetime);
    return services;
}

/** Ends the test's running services, and returns new ones over what `adapters` have stored. */
export function restartServices(adapters: Adapters) {
    endLifetimes();
    return startServices(adapters);
}

/** The real services over fake adapters. They end with the test. */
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
    return { server, fakes, adapters, services: startServices(adapters) };
}
