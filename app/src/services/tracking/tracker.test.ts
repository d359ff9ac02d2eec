import { createTestServices } from '../../../test/createTestServices';
import { createCoreServices } from '../coreServices';
import { createTracker } from './tracker';

const POSITION = { lat: 62.9, lon: 27.7 };

afterEach(() => jest.useRealTimers());

function createConsumer(intervalMs: number | null, restored: Promise<unknown> = Promise.resolve()) {
    const consumer = {
        intervalMs,
        restored,
        handleFix: jest.fn().mockResolvedValue(undefined),
        getRequest: () =>
            consumer.intervalMs === null
                ? null
                : { intervalMs: consumer.intervalMs, notification: { title: 'T', body: 'B' } },
    };
    return consumer;
}

async function setUpTracker() {
    const { fakes, adapters, services } = createTestServices();
    await services.tracker.reconcile();
    const tracker = createTracker({
        ...adapters,
        ...createCoreServices(adapters, services.keyValues),
        lifetime: services.lifetime,
    });
    return { tracker, fakes, task: fakes.locationTask };
}

test('the task runs at the shortest interval that a consumer needs', async () => {
    const { tracker, task } = await setUpTracker();
    tracker.addConsumer('following', createConsumer(2_000));
    tracker.addConsumer('sharing', createConsumer(60_000));

    await tracker.reconcile();

    expect(task.options.getValue()?.intervalMs).toBe(2_000);
});

test('GPS stays on for the remaining consumer and goes off after the last', async () => {
    const { tracker, task } = await setUpTracker();
    const [following, sharing] = [createConsumer(2_000), createConsumer(60_000)];
    tracker.addConsumer('following', following);
    tracker.addConsumer('sharing', sharing);

    following.intervalMs = null;
    await tracker.reconcile();
    expect(task.options.getValue()?.intervalMs).toBe(60_000);

    sharing.intervalMs = null;
    await tracker.reconcile();
    expect(task.options.getValue()).toBeNull();
});

test('each consumer gets fixes at its own interval', async () => {
    const { tracker, task } = await setUpTracker();
    const [following, sharing] = [createConsumer(2_000), createConsumer(60_000)];
    tracker.addConsumer('following', following);
    tracker.addConsumer('sharing', sharing);
    await tracker.reconcile();

    for (let second = 0; second <= 60; second += 1) {
        await task.emitFix({ ...POSITION, timestamp: second * 1000 });
    }

    expect(following.handleFix).toHaveBeenCalledTimes(31);
    expect(sharing.handleFix).toHaveBeenCalledTimes(2);
});

test('a launch does not stop the task while a consumer is still restoring', async () => {
    const { tracker, task } = await setUpTracker();
    const stop = jest.spyOn(task, 'stop');
    const sharing = createConsumer(null);
    sharing.restored = new Promise(setImmediate).then(() => (sharing.intervalMs = 60_000));
    tracker.addConsumer('sharing', sharing);

    await tracker.reconcile();

    expect(stop).not.toHaveBeenCalled();
});

test('a launch stops a task that nothing needs any more', async () => {
    const { tracker, task } = await setUpTracker();
    task.options.setValue(createConsumer(2_000).getRequest());

    await tracker.reconcile();

    expect(task.options.getValue()).toBeNull();
});

test('a start waits for the foreground, because Android refuses it in the background', async () => {
    const { tracker, task, fakes } = await setUpTracker();
    fakes.isForeground.setValue(false);
    tracker.addConsumer('following', createConsumer(2_000));
    await tracker.reconcile();
    expect(task.options.getValue()).toBeNull();

    fakes.isForeground.setValue(true);

    await expect(new Promise(task.options.subscribe)).resolves.toMatchObject({ intervalMs: 2_000 });
});

test('a refused start is reported', async () => {
    const { tracker, task } = await setUpTracker();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    jest.spyOn(task, 'start').mockRejectedValue(new Error('Permission denied'));
    tracker.addConsumer('following', createConsumer(2_000));

    await tracker.reconcile();

    expect(tracker.hasFailed.getValue()).toBe(true);
});

test('a refused start is tried again, as location can be switched on without leaving the app', async () => {
    const { tracker, task } = await setUpTracker();
    jest.useFakeTimers();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const start = jest.spyOn(task, 'start').mockRejectedValue(new Error('Location is off'));
    tracker.addConsumer('following', createConsumer(2_000));
    await tracker.reconcile();

    start.mockRestore();
    await jest.advanceTimersByTimeAsync(5_000);

    expect(task.options.getValue()).toMatchObject({ intervalMs: 2_000 });
    expect(tracker.hasFailed.getValue()).toBe(false);
});

test('a consumer that fails does not keep the fix from the other', async () => {
    const { tracker, task } = await setUpTracker();
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    const [following, sharing] = [createConsumer(2_000), createConsumer(60_000)];
    following.handleFix.mockRejectedValue(new Error('Disk full'));
    tracker.addConsumer('following', following);
    tracker.addConsumer('sharing', sharing);
    await tracker.reconcile();

    await task.emitFix(POSITION);

    expect(sharing.handleFix).toHaveBeenCalledTimes(1);
});
