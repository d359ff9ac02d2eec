/** The adapter over NetInfo's own JavaScript; only the native module and `fetch` are fakes. */

import { AppState, type AppStateStatus, DeviceEventEmitter, NativeModules } from 'react-native';

import { observeNetwork } from './network';

const HOUR_MS = 3_600_000;
const CELLULAR = { type: 'cellular', isConnected: true, details: { isConnectionExpensive: true } };
const DISCONNECTED = { type: 'none', isConnected: false, details: null };

let connection: object;
let probe: jest.SpyInstance;
let network: ReturnType<typeof observeNetwork>;

beforeEach(async () => {
    jest.useFakeTimers();
    connection = CELLULAR;
    NativeModules.RNCNetInfo.getCurrentState.mockImplementation(async () => connection);
    AppState.currentState = 'active';
    probe = jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status: 204 }));
    network = observeNetwork('https://tuvalle.example');
    await jest.advanceTimersByTimeAsync(0);
});
afterEach(() => jest.useRealTimers());

async function changeAppState(state: AppStateStatus) {
    AppState.currentState = state;
    jest.mocked(AppState.addEventListener).mock.lastCall?.[1](state);
    await jest.advanceTimersByTimeAsync(0);
}

async function changeConnection(nextConnection: object) {
    connection = nextConnection;
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', connection);
    await jest.advanceTimersByTimeAsync(0);
}

async function loseCoverage() {
    probe.mockRejectedValue(new TypeError('Network request failed'));
    await jest.advanceTimersByTimeAsync(60_000);
}

test('a connection that does not reach the API is offline', async () => {
    await loseCoverage();

    expect(network.getValue()).toEqual({ isOnline: false, isMetered: true });
});

test('a locked phone sends no probe', async () => {
    await changeAppState('background');
    probe.mockClear();

    await jest.advanceTimersByTimeAsync(HOUR_MS);

    expect(probe).toHaveBeenCalledTimes(0);
});

test('changes of connection during a probe leave one probe a minute', async () => {
    const respondSlowly = () =>
        new Promise((resolve) => setTimeout(resolve, 1000, new Response(null, { status: 204 })));
    probe.mockImplementation(respondSlowly);
    await jest.advanceTimersByTimeAsync(60_000);

    await changeConnection({ ...CELLULAR });
    probe.mockClear();
    await jest.advanceTimersByTimeAsync(90_000);

    expect(probe).toHaveBeenCalledTimes(1);
});

test('locking the phone does not make it offline', async () => {
    await changeAppState('background');

    expect(network.getValue().isOnline).toBe(true);
});

test('a locked phone is online again after a reconnect', async () => {
    await loseCoverage();
    await changeAppState('background');

    await changeConnection(DISCONNECTED);
    await changeConnection(CELLULAR);

    expect(network.getValue().isOnline).toBe(true);
});

test('a return to the app probes at once', async () => {
    await loseCoverage();
    await changeAppState('background');
    probe.mockResolvedValue(new Response(null, { status: 204 }));

    await changeAppState('active');

    expect(network.getValue().isOnline).toBe(true);
});
