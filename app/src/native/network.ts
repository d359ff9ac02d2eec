import NetInfo from '@react-native-community/netinfo';

import type { NetworkState } from '../services/coreServices';
import { createObservable, type Observable } from '../services/observable';

/** Online means that the API answers: at the edge of coverage a connection carries nothing. */
export function observeNetwork(apiUrl: string): Observable<NetworkState> {
    const network = createObservable<NetworkState>({ isOnline: true, isMetered: false });
    // `configure` drops the listeners, so it comes first.
    NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, useNativeReachability: false });
    NetInfo.addEventListener(({ isConnected, isInternetReachable, details }) => {
        const previous = network.getValue();
        // Null means that a probe is under way, which starts when the connection changes.
        const isOnline = isConnected !== false && isInternetReachable !== false;
        const isMetered = details?.isConnectionExpensive === true;
        if (isOnline !== previous.isOnline || isMetered !== previous.isMetered) {
            network.setValue({ isOnline, isMetered });
        }
    });
    return network;
}
