import { buildErrorResponse } from '../../../test/fakes/server';
import { AREA_BOUNDS, createOfflineScenario, WIFI_ONLY } from '../../../test/offlineScenario';
import { buildPlace } from '../../../test/records';

const DAY_MS = 24 * 60 * 60 * 1000;

let phone: Awaited<ReturnType<typeof createOfflineScenario>>;
beforeEach(async () => {
    phone = await createOfflineScenario();
});
afterEach(() => jest.useRealTimers());

const getFailureReason = () => phone.getArea().download?.failureReason;
const countContentRequests = () =>
    phone.server.requests.filter(({ url }) => url.endsWith('/content')).length;

describe('a first download', () => {
    test('is not ready until the tiles are complete', async () => {
        await phone.addArea();
        await phone.advanceTiles(99);

        expect(phone.getArea().download).toMatchObject({ state: 'downloading', progress: 0.99 });
    });

    test('stores the counts and the real size, with one request for the records', async () => {
        await phone.downloadArea();

        expect(phone.getArea()).toMatchObject({
            sizeBytes: 204e6,
            content: { placeCount: 1, routeCount: 1, datasetVersion: 'v1' },
        });
        expect(countContentRequests()).toBe(1);
    });

    test('keeps the screen awake until it ends', async () => {
        await phone.addArea();
        await phone.advanceTiles(50);
        expect(phone.fakes.isScreenKeptAwake.getValue()).toBe(true);

        await phone.advanceTiles(50);
        await phone.waitForStatus('ready');

        expect(phone.fakes.isScreenKeptAwake.getValue()).toBe(false);
    });

    test('waits for the download before it', async () => {
        await phone.addArea('a');
        await phone.addArea('b');
        await phone.advanceTiles(50);
        expect([phone.getStatus('a'), phone.getStatus('b')]).toEqual(['downloading', 'queued']);

        await phone.advanceTiles(50);

        await phone.waitForStatus('downloading', 'b');
    });

    test('resumes by itself after the app is killed at 40%', async () => {
        await phone.addArea();
        await phone.advanceTiles(40);

        await phone.restartApp();
        expect(phone.getArea().download?.progress).toBe(0.4);
        await phone.advanceTiles(60);

        await phone.waitForStatus('ready');
        expect(phone.getPackNames()).toHaveLength(1);
        expect(countContentRequests()).toBe(1);
    });

    test('stays queued when the app restarts offline', async () => {
        await phone.addArea();
        await phone.advanceTiles(40);

        await phone.restartApp({ isOnline: false });

        expect(phone.getStatus()).toBe('queued');
    });

    test('fails when it goes silent', async () => {
        await phone.addArea();
        await phone.advanceTiles(40);

        await jest.advanceTimersByTimeAsync(4 * 60_000);

        expect(getFailureReason()).toBe('stalled');
    });

    test('fails when the network is lost, and Resume continues it', async () => {
        await phone.addArea();
        await phone.advanceTiles(40);
        phone.setOnline(false);
        await phone.waitForStatus('failed');
        expect(getFailureReason()).toBe('network');

        phone.setOnline(true);
        await phone.queueDownload();
        await phone.advanceTiles(60);

        await phone.waitForStatus('ready');
    });

    test('fails when the server cannot deliver the records', async () => {
        phone.server.handle('GET /offline-areas/a/content', () =>
            buildErrorResponse(503, 'unavailable'),
        );

        await phone.services.offlineAreas.addArea(
            { id: 'a', name: 'a', bounds: AREA_BOUNDS },
            WIFI_ONLY,
        );
        await phone.waitForStatus('failed');

        expect(getFailureReason()).toBe('network');
    });

    test('reports a full disk when Mapbox fails to write', async () => {
        await phone.addArea();
        await phone.advanceTiles(40);

        phone.fakes.freeDiskBytes.setValue(0);
        phone.mapbox.failLoads('No space left on device');
        await phone.waitForStatus('failed');

        expect(getFailureReason()).toBe('disk_full');
    });

    test('stops before it has filled the disk', async () => {
        await phone.addArea();
        await phone.waitForTileLoad();

        phone.fakes.freeDiskBytes.setValue(150e6);
        await phone.advanceTiles(40);
        await phone.waitForStatus('failed');

        expect(getFailureReason()).toBe('disk_full');
        expect(phone.mapbox.runningLoads.size).toBe(0);
    });

    test('stops when the phone moves to mobile data, until the user agrees', async () => {
        await phone.addArea();
        await phone.advanceTiles(10);
        phone.fakes.network.setValue({ isOnline: true, isMetered: true });
        await phone.waitForStatus('failed');
        expect(getFailureReason()).toBe('metered');

        await phone.queueDownload('a', { isMeteredAllowed: true });
        await phone.advanceTiles(90);

        await phone.waitForStatus('ready');
    });

    test('lets the next area start when it is paused', async () => {
        await phone.addArea('a');
        await phone.addArea('b');
        await phone.advanceTiles(10);

        await phone.services.offlineAreas.pauseDownload('a');

        expect([getFailureReason(), phone.getStatus('b')]).toEqual(['paused', 'downloading']);
    });
});

describe('an update', () => {
    beforeEach(() => phone.downloadArea());

    async function readOfflineName() {
        phone.setOnline(false);
        return (await phone.services.repository.getPlace('1')).name;
    }

    test('after a dataset change replaces the records and keeps the pack', async () => {
        const packNames = phone.getPackNames();
        phone.backend.version = 'v2';
        phone.serveArea('a', { places: [buildPlace({ name: 'Uusi laavu' })] });
        expect(phone.getStatus()).toBe('stale');

        await phone.queueDownload();
        await phone.waitForStatus('ready');

        expect(phone.getPackNames()).toEqual(packNames);
        expect(await readOfflineName()).toBe('Uusi laavu');
    });

    test('after 30 days deletes the old pack only when the new one is complete', async () => {
        const [oldName] = phone.getPackNames();
        jest.setSystemTime(Date.now() + 30 * DAY_MS);

        await phone.queueDownload();
        await phone.advanceTiles(99);
        const [, newName] = phone.getPackNames();
        expect(phone.getPackNames()).toEqual([oldName, newName]);
        await phone.advanceTiles(1);
        await phone.waitForStatus('ready');

        expect(phone.getPackNames()).toEqual([newName]);
    });

    test('that fails leaves the old pack in use', async () => {
        const { tiles } = phone.getArea();
        jest.setSystemTime(Date.now() + 30 * DAY_MS);

        await phone.queueDownload();
        await phone.advanceTiles(50);
        phone.setOnline(false);
        await phone.waitForStatus('failed');
        await phone.restartApp();

        expect(phone.getArea().tiles).toEqual(tiles);
        expect(phone.getPackNames()).toContain(tiles?.packName);
    });

    test('that fills the database leaves the old records usable', async () => {
        const { database } = phone.services;
        const [{ page_count }] = await database.selectAll<{ page_count: number }>(
            'PRAGMA page_count',
        );
        await database.run(`PRAGMA max_page_count = ${page_count + 2}`);
        phone.serveArea('a', {
            places: [buildPlace({ name: 'Uusi', description: 'x'.repeat(1e5) })],
        });
        const warning = jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);

        await phone.queueDownload();
        await phone.waitForStatus('failed');

        expect(String(warning.mock.calls[0][0])).toContain('disk is full');
        expect(await readOfflineName()).toBe('Niittylahden laavu');
    });
});
