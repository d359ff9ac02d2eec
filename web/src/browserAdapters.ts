import type { CoreAdapters, NetworkState } from '@tuvalle/app/src/services/coreServices';
import { createObservable, type Observable } from '@tuvalle/app/src/services/observable';

import { browserLocation } from './browserLocation';
import { MapLibreView } from './map/MapLibreView';

function observeNetwork(): Observable<NetworkState> {
    const readState = (): NetworkState => ({ isOnline: navigator.onLine, isMetered: false });
    const network = createObservable(readState());
    for (const eventName of ['online', 'offline']) {
        window.addEventListener(eventName, () => network.setValue(readState()));
    }
    return network;
}

async function shareText(text: string): Promise<'shared' | 'copied'> {
    if (!navigator.share) {
        await navigator.clipboard.writeText(text);
        return 'copied';
    }
    await navigator.share({ text }).catch((error: Error) => {
        // Closing the share sheet is not a failure.
        if (error.name !== 'AbortError') {
            throw error;
        }
    });
    return 'shared';
}

export function createBrowserAdapters(apiUrl: string): CoreAdapters {
    return {
        apiUrl,
        fetch: (request, options) => window.fetch(request, options),
        MapView: MapLibreView,
        location: browserLocation,
        network: observeNetwork(),
        deviceLanguageTags: navigator.languages,
        getTime: () => Date.now(),
        createUuid: () => crypto.randomUUID(),
        playHaptic: () => undefined,
        copyText: (text) => navigator.clipboard.writeText(text),
        shareText,
        shareFile: async ({ name, mimeType, text }) => {
            const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
            Object.assign(document.createElement('a'), { href, download: name }).click();
            URL.revokeObjectURL(href);
        },
        openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
        openSettings: null,
    };
}
