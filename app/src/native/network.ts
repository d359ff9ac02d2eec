import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { addTimeout } from '../api/client';
import type { NetworkState } from '../services/coreServices';
import { createObservable, type Observable } from '../services/observable';

const PROBE_TIMEOUT_MS = 15_000;
const ONLINE_PROBE_INTERVAL_MS = 60_000;
const OFFLINE_PROBE_INTERVAL_MS = 5000;

function probeApi(apiUrl: string, signal: AbortSignal): Promise<boolean> {
    const request = new Request(`${apiUrl}/health`, { method: 'HEAD', signal });
    const fetchWithTimeout = addTimeout(fetch, PROBE_TIMEOUT_MS);
    return fetchWithTimeout(request).then(
        ({ status }) => status === 204,
        () => false,
    );
}

/** Online means that the API answers: at the edge of coverage a connection carries nothing. */
export function observeNetwork(apiUrl: string): Observable<NetworkState> {
    const network = createObservable<NetworkState>({ isOnline: true, isMetered: false });
    let connection = { isConnected: true, isMetered: false };
    let hasProbeFailed = false;
    let probeController: AbortController | undefined;
    let probeTimer: ReturnType<typeof setTimeout> | undefined;

    function publishState(): void {
        const previous = network.getValue();
        const isOnline = connection.isConnected && !hasProbeFailed;
        if (isOnline !== previous.isOnline || connection.isMetered !== previous.isMetered) {
            network.setValue({ isOnline, isMetered: connection.isMetered });
        }
    }

    async function restartProbe(): Promise<void> {
        probeController?.abort();
        clearTimeout(probeTimer);
        // The location task keeps the app running on a locked phone, where each probe would wake
        // the radio for nothing.
        if (!connection.isConnected || AppState.currentState === 'background') {
            return;
        }
        probeController = new AbortController();
        const { signal } = probeController;
        const isReachable = await probeApi(apiUrl, signal);
        if (!signal.aborted) {
            const intervalMs = isReachable ? ONLINE_PROBE_INTERVAL_MS : OFFLINE_PROBE_INTERVAL_MS;
            probeTimer = setTimeout(restartProbe, intervalMs);
            hasProbeFailed = !isReachable;
            publishState();
        }
    }

    // NetInfo's own probe is off: it runs in the background too, and a change of connection during
    // its request leaves a second loop running. `configure` drops the listeners, so it comes first.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    NetInfo.addEventListener(({ isConnected, details }) => {
        connection = {
            isConnected: isConnected !== false,
            isMetered: details?.isConnectionExpensive === true,
        };
        if (!connection.isConnected) {
            hasProbeFailed = false;
        }
        publishState();
        void restartProbe();
    });
    AppState.addEventListener('change', () => void restartProbe());
    return network;
}
