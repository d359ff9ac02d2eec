import { createTestServices, restartServices } from '../../../test/createTestServices';
import { buildRoute, type Point, samplePath, toPosition } from '../../../test/routes';
import { getProgress } from '../../domain/route/progress';
import { updatePreferences } from '../../store/preferences';

// prettier-ignore
const ROUTE = buildRoute([[[0, 0], [1000, 0]]]);

async function startFollowing() {
    const context = createTestServices();
    const { fakes, services } = context;
    await services.following.start(ROUTE);
    let timestamp = 0;
    async function sendFixes(...points: Point[]) {
        for (const point of points) {
            timestamp += 30_000;
            await fakes.locationTask.emitFix({ ...toPosition(point), timestamp });
        }
    }
    return {
        ...context,
        sendFixes,
        // prettier-ignore
        walkTo: (eastM: number) => sendFixes(...samplePath([[0, 0], [eastM, 0]], 40)),
        strayNorth: () => sendFixes([200, 150], [200, 150], [200, 150]),
    };
}

test('leaving the route with the screen locked vibrates and posts the way back', async () => {
    const { fakes, walkTo, strayNorth } = await startFollowing();
    await walkTo(200);
    fakes.isForeground.setValue(false);

    await strayNorth();

    expect(fakes.vibrationCount.getValue()).toBe(1);
    expect(fakes.notifications.posted.getValue()).toMatchObject([
        { title: 'You are off the route', body: 'The route is 150\u00A0m to the south' },
    ]);
});

test('with the app open it vibrates and posts nothing', async () => {
    const { fakes, strayNorth } = await startFollowing();

    await strayNorth();

    expect([fakes.vibrationCount.getValue(), fakes.notifications.posted.getValue()]).toEqual([
        1,
        [],
    ]);
});

test('returning to the route dismisses the notification', async () => {
    const { fakes, sendFixes, strayNorth } = await startFollowing();
    fakes.isForeground.setValue(false);
    await strayNorth();

    await sendFixes([200, 10]);

    expect(fakes.notifications.posted.getValue()).toEqual([]);
});

test('wavering around the 100 m limit vibrates only once', async () => {
    const { fakes, sendFixes, strayNorth } = await startFollowing();
    await strayNorth();

    await sendFixes([200, 95]);
    await strayNorth();

    expect(fakes.vibrationCount.getValue()).toBe(1);
});

test('a relaunch with no screen and no network carries on from the stored progress', async () => {
    const { adapters, fakes, server, walkTo, sendFixes } = await startFollowing();
    await walkTo(400);
    fakes.isForeground.setValue(false);
    server.requests.length = 0;

    const { following } = restartServices(adapters);
    await sendFixes([350, 0]);

    const { route, state } = following.session.getValue()!;
    expect(getProgress(route, state)?.remainingM).toBeCloseTo(650, 0);
    expect(server.requests).toEqual([]);
});

test('stopping turns GPS off and leaves nothing to resume', async () => {
    const { adapters, fakes, services, walkTo } = await startFollowing();
    await walkTo(100);

    await services.following.stop();

    expect(fakes.locationTask.options.getValue()).toBeNull();
    const { following } = restartServices(adapters);
    await following.restored;
    expect(following.session.getValue()).toBeNull();
});

test('starting another route discards the progress of the first', async () => {
    const { adapters, services, walkTo } = await startFollowing();
    await walkTo(400);

    await services.following.start({ ...ROUTE, id: '2' });

    const { following } = restartServices(adapters);
    await following.restored;
    expect(following.session.getValue()).toMatchObject({
        route: { detail: { id: '2' } },
        state: null,
    });
});

test('a route that does not fit on the disk is followed all the same', async () => {
    const { fakes, services } = createTestServices();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    jest.spyOn(services.keyValues, 'setItem').mockRejectedValueOnce(new Error('Disk full'));

    await services.following.start(ROUTE);

    expect(fakes.locationTask.options.getValue()).toMatchObject({ intervalMs: 2000 });
});

test('GPS goes off by itself when the user drives away from the finish', async () => {
    const { fakes, walkTo, sendFixes } = await startFollowing();
    await walkTo(1000);

    await sendFixes([1000, 300], [1000, 600], [1000, 900]);

    expect(fakes.locationTask.options.getValue()).toBeNull();
    expect(fakes.vibrationCount.getValue()).toBe(0);
});

test('battery mode changes the GPS interval from 2 s to 30 s', async () => {
    const { fakes, services } = await startFollowing();
    expect(fakes.locationTask.options.getValue()?.intervalMs).toBe(2000);
    const changed = new Promise(fakes.locationTask.options.subscribe);

    services.store.dispatch(updatePreferences({ isBatteryMode: true }));

    await expect(changed).resolves.toMatchObject({ intervalMs: 30_000 });
});
