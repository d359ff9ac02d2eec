import { restartServices } from '../../../test/createTestServices';
import { buildErrorResponse } from '../../../test/fakes/server';
import { POSITION, setUpSharing } from '../../../test/sharing';
import { signInTestUser } from '../../../test/signIn';
import { updatePreferences } from '../../store/preferences';

const MINUTE_MS = 60_000;

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] }));
afterEach(() => jest.useRealTimers());

/** The fakes answer without I/O, so all work is done once the promise queue is empty. */
const flushPromises = () => new Promise(setImmediate);

async function setUpActiveShare() {
    const context = await setUpSharing();
    await context.services.sharing.startShare(1, 'Home');
    await flushPromises();
    return {
        ...context,
        task: context.fakes.locationTask,
        emitFixAfter: async (minutes: number, lat = POSITION.lat) => {
            jest.setSystemTime(Date.now() + minutes * MINUTE_MS);
            await context.fakes.locationTask.emitFix({ ...POSITION, lat });
            await flushPromises();
        },
        reconnect: async () => {
            context.setOnline(true);
            await flushPromises();
        },
    };
}

describe('uploads', () => {
    test('the first position goes out at once, with accuracy and battery level', async () => {
        const { services, fakes, uploads } = await setUpSharing();
        jest.setSystemTime(Date.parse('2026-02-01T12:00:00Z'));
        fakes.location.emitFix(POSITION);

        await services.sharing.startShare(1, '');
        await flushPromises();

        expect(uploads).toEqual([
            {
                token: 'token-1',
                lat: 68.33,
                lon: 27.33,
                recordedAt: '2026-02-01T12:00:00.000Z',
                accuracyM: 8,
                batteryLevel: 0.8,
            },
        ]);
    });

    test.each([
        [false, 60_000],
        [true, 300_000],
    ])('with battery mode %s the interval is %i ms', async (isBatteryMode, expectedIntervalMs) => {
        const { services, task } = await setUpActiveShare();

        services.store.dispatch(updatePreferences({ isBatteryMode }));
        await flushPromises();

        expect(task.options.getValue()?.intervalMs).toBe(expectedIntervalMs);
    });

    test('a position goes to every active share', async () => {
        const { services, uploads, emitFixAfter } = await setUpActiveShare();
        await services.sharing.startShare(null, '');

        await emitFixAfter(1);

        expect(uploads.map(({ token }) => token).sort()).toEqual(['token-1', 'token-2']);
    });

    test('a start in the background uploads before the task returns', async () => {
        const { adapters, fakes, task, uploads } = await setUpActiveShare();
        fakes.isForeground.setValue(false);

        restartServices(adapters);
        await task.emitFix(POSITION);

        expect(uploads).toMatchObject([POSITION]);
    });

    test('only the newest position goes out on reconnect', async () => {
        const { uploads, setOnline, emitFixAfter, reconnect } = await setUpActiveShare();
        setOnline(false);
        await emitFixAfter(1, 61);
        await emitFixAfter(1, 62);

        await reconnect();

        expect(uploads.map(({ lat }) => lat)).toEqual([62]);
    });

    test("another account on the phone does not see or send the first one's shares", async () => {
        const context = await setUpActiveShare();

        await signInTestUser(context, { uid: 'user-2' });
        await context.emitFixAfter(1);

        expect(context.services.sharing.shares.getValue()).toEqual([]);
        expect(context.uploads).toEqual([]);
    });
});

describe('the end of a share', () => {
    test('a 409 ends that share only', async () => {
        const { services, server, task, emitFixAfter } = await setUpActiveShare();
        await services.sharing.startShare(null, '');
        server.handle('PUT /shares/token-1/position', () => buildErrorResponse(409, 'share_ended'));

        await emitFixAfter(1);

        expect(services.sharing.shares.getValue()).toMatchObject([{ token: 'token-2' }]);
        expect(task.options.getValue()).not.toBeNull();
    });

    test('the task and the notification stop with the last share', async () => {
        const { server, fakes, task, emitFixAfter } = await setUpActiveShare();
        expect(fakes.notifications.posted.getValue()).toMatchObject([
            { title: 'Sharing your location' },
        ]);
        server.handle('PUT /shares/token-1/position', () => buildErrorResponse(409, 'share_ended'));

        await emitFixAfter(1);

        expect(task.options.getValue()).toBeNull();
        expect(fakes.notifications.posted.getValue()).toEqual([]);
    });

    test.each([404, 503])("a proxy's %i does not end the share", async (status) => {
        const { services, server, emitFixAfter } = await setUpActiveShare();
        server.handle('PUT /shares/token-1/position', () => new Response('Error', { status }));

        await emitFixAfter(1);

        expect(services.sharing.shares.getValue()).toHaveLength(1);
    });

    test('the task stops at the expiry also while offline', async () => {
        const { task, setOnline, emitFixAfter } = await setUpActiveShare();
        setOnline(false);

        await emitFixAfter(61);

        expect(task.options.getValue()).toBeNull();
    });
});

describe('a stop made offline', () => {
    async function setUpOfflineStop() {
        const context = await setUpActiveShare();
        context.setOnline(false);
        await context.emitFixAfter(1);
        const isClosed = await context.services.sharing.stopShare('token-1');
        await flushPromises();
        return { ...context, isClosed };
    }

    test('ends the task at once and reports that the link is still open', async () => {
        const { task, isClosed } = await setUpOfflineStop();

        expect(task.options.getValue()).toBeNull();
        expect(isClosed).toBe(false);
    });

    test('discards the position that was waiting', async () => {
        const { uploads, activeShares, reconnect } = await setUpOfflineStop();

        await reconnect();

        expect(uploads).toEqual([]);
        expect(activeShares.size).toBe(0);
    });

    test('survives a restart', async () => {
        const { adapters, server, activeShares } = await setUpOfflineStop();

        restartServices({ ...adapters, fetch: server.fetch });
        await flushPromises();

        expect(activeShares.size).toBe(0);
    });

    test('goes out before the position of another share', async () => {
        const { services, server, setOnline, emitFixAfter, reconnect } = await setUpActiveShare();
        await services.sharing.startShare(null, '');
        setOnline(false);
        await emitFixAfter(1);
        await services.sharing.stopShare('token-1');
        server.requests.length = 0;

        await reconnect();

        expect(server.requests.map(({ method }) => method)).toEqual(['DELETE', 'PUT']);
    });

    test('is retried when no network event follows', async () => {
        const { services, server } = await setUpActiveShare();
        server.handle('DELETE /shares/token-1', () => buildErrorResponse(503, 'unavailable'));
        await services.sharing.stopShare('token-1');
        server.handle('DELETE /shares/token-1', () => new Response(null, { status: 204 }));

        await jest.advanceTimersByTimeAsync(30_000);
        await flushPromises();

        expect(services.sharing.shares.getValue()).toEqual([]);
    });

    test('leaves no retry timer when the services end', async () => {
        const { services } = await setUpOfflineStop();

        services.lifetime.end();

        expect(jest.getTimerCount()).toBe(0);
    });
});

describe('the account', () => {
    test('a share from another phone is listed but gets no position', async () => {
        const { services, uploads, addServerShare, emitFixAfter } = await setUpActiveShare();
        addServerShare('Old phone');

        await services.sharing.refreshShares();
        await emitFixAfter(1);

        expect(services.sharing.shares.getValue()).toMatchObject([
            { label: 'Home' },
            { label: 'Old phone' },
        ]);
        expect(uploads).toMatchObject([{ token: 'token-1' }]);
    });

    test('a share that was stopped on another phone is dropped', async () => {
        const { services, activeShares } = await setUpActiveShare();
        activeShares.clear();

        await services.sharing.refreshShares();

        expect(services.sharing.shares.getValue()).toEqual([]);
    });

    test('sign-out stops every share', async () => {
        const { services, activeShares, addServerShare } = await setUpActiveShare();
        addServerShare('Old phone');

        await services.session.signOut();

        expect(activeShares.size).toBe(0);
    });

    test('sign-out is refused while a link cannot be closed', async () => {
        const { services, setOnline } = await setUpActiveShare();
        setOnline(false);

        await expect(services.session.signOut()).rejects.toMatchObject({
            code: 'share_still_open',
        });
    });

    test('account deletion stops the task', async () => {
        const { services, task } = await setUpActiveShare();

        await services.session.deleteAccount();
        await flushPromises();

        expect(task.options.getValue()).toBeNull();
    });
});
