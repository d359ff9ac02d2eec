import type { RouteDetail, Schemas } from '../src/api/types';
import type { Bounds } from '../src/domain/geometry';
import { getAreaStatus } from '../src/domain/offline/area';
import { createTestServices, restartServices } from './createTestServices';
import { createFakeOfflineAdapters } from './fakes/offline';
import { buildPlace } from './records';
import { signInTestUser } from './signIn';

export const AREA_BOUNDS: Bounds = [27.7, 62.9, 27.9, 63.0];
export const WIFI_ONLY = { isMeteredAllowed: false };

type Content = Schemas['OfflineAreaContent'];

export function buildAreaRoute(overrides: Partial<RouteDetail> = {}): RouteDetail {
    const line = [
        [27.6, 62.95],
        [27.8, 62.96],
    ];
    return {
        id: '1',
        name: 'Orinoron kierros',
        type: 'hiking',
        lat: 62.96,
        lon: 27.8,
        lit: null,
        lengthM: 10_200,
        geometry: { type: 'MultiLineString', coordinates: [line] },
        elevationProfile: [[0, 100]],
        places: [],
        ...overrides,
    } as RouteDetail;
}

/** A signed-in phone with the download queue running, against a server that keeps area records. */
export async function createOfflineScenario() {
    jest.useRealTimers();
    const context = createTestServices();
    const { server, fakes, adapters } = context;
    await signInTestUser(context);
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

    const backend = { version: 'v1', records: new Map<string, object>() };
    server.handle('GET /dataset', () => ({
        version: backend.version,
        isSample: false,
        providers: [],
        tiles: [],
    }));
    server.handle('GET /offline-areas', () => ({ items: [...backend.records.values()] }));
    server.handle('POST /offline-areas', async (request) => {
        const record = await request.json();
        backend.records.set(record.id, record);
        return record;
    });

    function serveArea(id: string, content: Partial<Content> = {}) {
        server.handle(`GET /offline-areas/${id}/content`, () => ({
            datasetVersion: backend.version,
            places: [buildPlace()],
            routes: [buildAreaRoute()],
            parks: [],
            ...content,
        }));
        server.handle(`DELETE /offline-areas/${id}`, () => {
            backend.records.delete(id);
            return new Response(null, { status: 204 });
        });
    }

    async function waitUntil(isDone: () => boolean) {
        for (let attempt = 0; attempt < 500 && !isDone(); attempt++) {
            await new Promise((resolve) => setImmediate(resolve));
            await jest.advanceTimersByTimeAsync(20);
        }
        expect(isDone()).toBe(true);
    }

    const scenario = {
        server,
        fakes,
        backend,
        serveArea,
        services: context.services,
        mapbox: fakes.mapbox,
        getAreas: () => scenario.services.offlineAreas.areas.getValue(),
        getArea: (id = 'a') => scenario.getAreas().find((area) => area.id === id)!,
        getStatus: (id = 'a') => getAreaStatus(scenario.getArea(id), Date.now(), backend.version),
        getPackNames: () => Object.keys(scenario.mapbox.regions.getValue()),
        setOnline: (isOnline: boolean) => fakes.network.setValue({ isOnline, isMetered: false }),
        waitForStatus: (status: string, id = 'a') =>
            waitUntil(() => scenario.getStatus(id) === status),
        waitForTileLoad: () => waitUntil(() => scenario.mapbox.runningLoads.size > 0),

        async addArea(id = 'a', content?: Partial<Content>, bounds = AREA_BOUNDS) {
            serveArea(id, content);
            await scenario.services.offlineAreas.addArea({ id, name: id, bounds }, WIFI_ONLY);
        },
        async advanceTiles(percent: number) {
            await scenario.waitForTileLoad();
            await jest.advanceTimersByTimeAsync(0);
            scenario.mapbox.advanceLoads(percent);
            await jest.advanceTimersByTimeAsync(0);
        },
        async downloadArea(id = 'a', content?: Partial<Content>, bounds = AREA_BOUNDS) {
            await scenario.addArea(id, content, bounds);
            await scenario.advanceTiles(100);
            await scenario.waitForStatus('ready', id);
        },
        queueDownload: (id = 'a', options = WIFI_ONLY) =>
            scenario.services.offlineAreas.queueDownload(id, options),

        /** Only SQLite, the keychain and the tile store survive. */
        async restartApp({ isOnline }: { isOnline: boolean } = fakes.network.getValue()) {
            scenario.services.lifetime.end();
            scenario.setOnline(isOnline);
            const { mapbox, tilePacks } = createFakeOfflineAdapters(scenario.mapbox.regions);
            scenario.mapbox = mapbox;
            scenario.services = restartServices({ ...adapters, tilePacks });
            await scenario.services.offlineAreas.start();
        },
    };
    await scenario.services.offlineAreas.start();
    return scenario;
}
