import { buildErrorResponse } from '../../../test/fakes/server';
import { AREA_BOUNDS, createOfflineScenario } from '../../../test/offlineScenario';
import { buildPlace } from '../../../test/records';
import { signInTestUser } from '../../../test/signIn';

let phone: Awaited<ReturnType<typeof createOfflineScenario>>;
beforeEach(async () => {
    phone = await createOfflineScenario();
});
afterEach(() => jest.useRealTimers());

async function listStoredPlaceIds() {
    const rows = await phone.services.database.selectAll<{ id: number }>(
        "SELECT id FROM offline_records WHERE kind = 'place' ORDER BY id",
    );
    return rows.map(({ id }) => id);
}

describe('at launch', () => {
    beforeEach(() => phone.downloadArea());

    test('the areas open offline without a request', async () => {
        const requestCount = phone.server.requests.length;

        await phone.restartApp({ isOnline: false });

        expect(phone.getStatus()).toBe('ready');
        expect((await phone.services.repository.getRoute('1')).name).toBe('Orinoron kierros');
        expect(phone.server.requests).toHaveLength(requestCount);
    });

    test('a ready area whose pack is gone is failed, and Resume restores it', async () => {
        phone.mapbox.regions.setValue({});

        await phone.restartApp();
        expect(phone.getArea()).toMatchObject({
            tiles: null,
            download: { state: 'failed', failureReason: 'pack_missing' },
        });
        await phone.queueDownload();
        await phone.advanceTiles(100);

        await phone.waitForStatus('ready');
    });

    test('a pack that belongs to no area is deleted', async () => {
        const { regions } = phone.mapbox;
        const [name] = phone.getPackNames();
        regions.setValue({ ...regions.getValue(), orphan: regions.getValue()[name] });

        await phone.restartApp();

        expect(phone.getPackNames()).toEqual([name]);
    });

    test('the areas open although the session has expired', async () => {
        phone.server.handle('GET /offline-areas', () => buildErrorResponse(401, 'unauthorized'));
        await expect(phone.services.offlineAreas.synchronize()).rejects.toMatchObject({
            status: 401,
        });

        await phone.restartApp({ isOnline: false });

        expect(phone.services.session.isExpired.getValue()).toBe(true);
        expect(phone.getStatus()).toBe('ready');
        expect((await phone.services.repository.getPlace('1')).name).toBe('Niittylahden laavu');
    });
});

describe('deletion', () => {
    test('frees the pack and the places that no overlapping area needs', async () => {
        await phone.downloadArea('a', { places: ['1', '2'].map((id) => buildPlace({ id })) });
        await phone.downloadArea('b', { places: ['2', '3'].map((id) => buildPlace({ id })) });

        await phone.services.offlineAreas.deleteArea('a');

        expect(await listStoredPlaceIds()).toEqual([2, 3]);
        expect(phone.getPackNames()).toEqual([phone.getArea('b').tiles?.packName]);
    });

    test('stops a running download', async () => {
        await phone.addArea();
        await phone.advanceTiles(40);

        await phone.services.offlineAreas.deleteArea('a');

        expect(phone.mapbox.runningLoads.size).toBe(0);
        expect([phone.getAreas(), phone.getPackNames()]).toEqual([[], []]);
    });

    test('made offline reaches the server later', async () => {
        await phone.downloadArea();
        phone.setOnline(false);
        await phone.services.offlineAreas.deleteArea('a');

        await phone.restartApp({ isOnline: true });
        await phone.services.offlineAreas.synchronize();

        expect([phone.getAreas(), phone.backend.records.size]).toEqual([[], 0]);
    });

    test('of the account removes every area', async () => {
        await phone.downloadArea();

        await phone.services.session.deleteAccount();

        expect([phone.getAreas(), phone.getPackNames()]).toEqual([[], []]);
        expect(await listStoredPlaceIds()).toEqual([]);
    });
});

describe('synchronization', () => {
    test('shows an area from another phone as not on this phone, ready to download', async () => {
        phone.backend.records.set('a', {
            id: 'a',
            name: 'Koli',
            bbox: AREA_BOUNDS,
            sizeBytes: 2e8,
        });
        phone.serveArea('a');

        await phone.services.offlineAreas.synchronize();
        expect(phone.getStatus()).toBe('not_on_phone');
        await phone.queueDownload();
        await phone.advanceTiles(100);

        await phone.waitForStatus('ready');
    });

    test('removes an area that another phone deleted', async () => {
        await phone.downloadArea();
        phone.backend.records.clear();

        await phone.services.offlineAreas.synchronize();

        expect([phone.getAreas(), phone.getPackNames()]).toEqual([[], []]);
    });

    test('keeps an area that was added while the list was on its way', async () => {
        phone.server.handle('GET /offline-areas', async () => {
            await phone.addArea();
            return { items: [] };
        });

        await phone.services.offlineAreas.synchronize();

        expect(phone.getAreas()).toHaveLength(1);
    });

    test('keeps the areas when the server fails', async () => {
        await phone.downloadArea();
        phone.server.handle('GET /offline-areas', () => buildErrorResponse(503, 'unavailable'));

        await expect(phone.services.offlineAreas.synchronize()).rejects.toMatchObject({
            status: 503,
        });

        expect(phone.getStatus()).toBe('ready');
    });

    test("gives the pack budget to the next user by removing the last one's areas", async () => {
        await phone.downloadArea();
        await phone.services.session.signOut();
        await signInTestUser(phone, { uid: 'user-2' });
        phone.backend.records.clear();

        await phone.services.offlineAreas.synchronize();

        expect(phone.getPackNames()).toEqual([]);
    });
});

test('an area that the server refuses is not added', async () => {
    phone.server.handle('POST /offline-areas', () => buildErrorResponse(409, 'area_limit_reached'));

    await expect(phone.addArea()).rejects.toMatchObject({ code: 'area_limit_reached' });

    expect(phone.getAreas()).toEqual([]);
});
