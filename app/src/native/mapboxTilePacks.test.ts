/** The adapter over @rnmapbox/maps' own `offlineManager`; only the native module is a fake. */

import '@rnmapbox/maps/setup-jest';

import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

import { createFakeOfflineModule } from '../../test/fakes/mapboxOfflineModule';
import type { Bounds } from '../domain/geometry';
import { StalledDownloadError, type TilePacks } from '../services/offline/tilePacks';

const BOUNDS: Bounds = [27.7, 62.9, 27.9, 63.0];

let mapbox: ReturnType<typeof createFakeOfflineModule>;
let tilePacks: TilePacks;
let packCount = 0;
// The manager is a singleton that remembers names, so each test uses its own.
let name: string;

function launchNativeModule(regions?: typeof mapbox.regions) {
    mapbox = createFakeOfflineModule({
        platform: Platform.OS,
        regions,
        emitEvent: (eventName, payload) => DeviceEventEmitter.emit(eventName, { payload }),
    });
    Object.assign(NativeModules.RNMBXOfflineModule, mapbox.nativeModule);
}

beforeAll(() => {
    NativeModules.RNMBXModule.OfflinePackDownloadState = { Complete: 'complete' };
    NativeModules.RNMBXModule.setAccessToken.mockResolvedValue(null);
    // Loaded late, because the package reads the native modules when it is imported.
    tilePacks = jest.requireActual('./offlineAdapters').createOfflineAdapters().tilePacks;
});
beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] });
    name = `pack-${++packCount}`;
    launchNativeModule();
});
afterEach(() => jest.useRealTimers());

async function startDownload(bounds = BOUNDS) {
    const controller = new AbortController();
    const download = { controller, fractions: [] as number[], outcome: 'pending' as unknown };
    const onProgress = (fraction: number) => download.fractions.push(fraction);
    const settle = (outcome: unknown) => (download.outcome = outcome);
    tilePacks
        .downloadPack({ name, bounds, signal: controller.signal, onProgress })
        .then(settle, settle);
    await jest.advanceTimersByTimeAsync(0);
    return download;
}

async function advanceDownload(percent: number) {
    mapbox.advanceLoads(percent);
    await jest.advanceTimersByTimeAsync(2000);
}

test('creates the pack with the style of the map, both zooms and the north-east corner first', async () => {
    const createPack = jest.spyOn(NativeModules.RNMBXOfflineModule, 'createPack');

    await startDownload();

    expect(createPack.mock.calls[0][0]).toMatchObject({
        styleURL: 'mapbox://styles/mapbox/outdoors-v12',
        minZoom: 6,
        maxZoom: 14,
    });
    expect(mapbox.regions.getValue()[name].bounds).toEqual(BOUNDS);
    expect(NativeModules.RNMBXModule.setAccessToken).toHaveBeenCalledTimes(1);
});

test('reports progress and resolves to the size', async () => {
    const download = await startDownload();

    await advanceDownload(40);
    await advanceDownload(60);

    expect(download).toMatchObject({ fractions: [0.4, 1], outcome: 204e6 });
});

test('does not take 0 of 0 resources for complete', async () => {
    const download = await startDownload();

    await jest.advanceTimersByTimeAsync(30_000);

    expect(download).toMatchObject({ fractions: [], outcome: 'pending' });
});

test('keeps listening after an event that reads complete with 0 of 0 resources', async () => {
    const download = await startDownload();
    DeviceEventEmitter.emit('Progress', { payload: await mapbox.nativeModule.getPackStatus(name) });
    await jest.advanceTimersByTimeAsync(0);

    await advanceDownload(40);

    expect(download.fractions).toEqual([0.4]);
});

test('finds a completion whose event was dropped before createPack resolved', async () => {
    NativeModules.RNMBXOfflineModule.createPack = async (options: never) => {
        const pack = await mapbox.nativeModule.createPack(options);
        mapbox.advanceLoads(100);
        return pack;
    };
    const download = await startDownload();

    await jest.advanceTimersByTimeAsync(15_000);

    expect(download.outcome).toBe(204e6);
});

test('resumes the pack after a restart instead of creating it again', async () => {
    await startDownload();
    await advanceDownload(40);
    jest.clearAllTimers();
    launchNativeModule(mapbox.regions);

    const download = await startDownload();
    await advanceDownload(10);

    expect(download.fractions).toEqual([0.5]);
});

test('completes a pack that has nothing left to fetch and so sends no event', async () => {
    await startDownload();
    await advanceDownload(100);

    const download = await startDownload();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(download.outcome).toBe(204e6);
});

test('fails a silent download and stops it, although status discarded the cancel handle', async () => {
    const download = await startDownload();
    await advanceDownload(40);

    await jest.advanceTimersByTimeAsync(190_000);

    expect(download.outcome).toBeInstanceOf(StalledDownloadError);
    expect(mapbox.runningLoads.size).toBe(0);
});

test('lets a slow download run for as long as it moves', async () => {
    const download = await startDownload();

    for (let step = 0; step < 4; step++) {
        await jest.advanceTimersByTimeAsync(150_000);
        await advanceDownload(25);
    }

    expect(download.outcome).toBe(204e6);
});

test('reports an abort as an abort, not as the error that pausing emits', async () => {
    const download = await startDownload();

    download.controller.abort();
    await jest.advanceTimersByTimeAsync(0);

    expect(String(download.outcome)).toContain('aborted');
    expect(mapbox.runningLoads.size).toBe(0);
});

test('fails when the style download fails just after the tiles were reported complete', async () => {
    const download = await startDownload();
    mapbox.advanceLoads(100);
    await jest.advanceTimersByTimeAsync(500);

    mapbox.emitError(name, 'Style pack failed');
    await jest.advanceTimersByTimeAsync(2000);

    expect(download.outcome).toEqual(new Error('Style pack failed'));
});

test('fails past the limit of 750 packs', async () => {
    const download = await startDownload([22, 61, 28, 63]);

    await advanceDownload(1);

    expect(download.outcome).toEqual(new Error('Tile count exceeded'));
});

test('reads a size above 2^31, which Android wraps', async () => {
    const download = await startDownload([26.5, 65.9, 29.7, 67.2]);

    await advanceDownload(100);

    expect(download.outcome).toBe(2_164e6);
});

test.each([
    ['a complete pack', 100, true],
    ['a partial pack', 40, false],
])('lists %s', async (_title, percent, isComplete) => {
    await startDownload();
    await advanceDownload(percent);

    expect(await tilePacks.listPacks()).toContainEqual({ name, isComplete });
});

test('lists a pack that the tile store has lost as incomplete', async () => {
    await startDownload();
    await advanceDownload(100);

    mapbox.regions.setValue({});

    expect(await tilePacks.listPacks()).toContainEqual({ name, isComplete: false });
});

test('pauses a running load before deleting its pack', async () => {
    await startDownload();

    await tilePacks.deletePack(name);

    expect([mapbox.runningLoads.size, mapbox.regions.getValue()]).toEqual([0, {}]);
});

test('deletes an idle pack, for which Android rejects the pause', async () => {
    await startDownload();
    await advanceDownload(100);
    await tilePacks.listPacks();

    await tilePacks.deletePack(name);

    expect(mapbox.regions.getValue()).toEqual({});
});
