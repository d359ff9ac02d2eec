import type { ShareView } from './share';

// The server repeats the current view every 25 s.
const SILENCE_TIMEOUT_MS = 60_000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;

interface ShareListener {
    onView: (share: ShareView) => void;
    onDisconnect: () => void;
}

/** Streams the share at `url` to `listener`, and reconnects until the server reports its end. */
export function watchShare(url: string, { onView, onDisconnect }: ShareListener): void {
    let socket: WebSocket;
    let timerId: number | undefined;
    let retryDelayMs = MIN_RETRY_DELAY_MS;

    function schedule(callback: () => void, delayMs: number): void {
        window.clearTimeout(timerId);
        timerId = window.setTimeout(callback, delayMs);
    }

    function closeSocket(): void {
        window.clearTimeout(timerId);
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
    }

    function openSocket(): void {
        socket = new WebSocket(url);
        socket.onmessage = handleMessage;
        socket.onclose = handleFailure;
        schedule(handleFailure, SILENCE_TIMEOUT_MS);
    }

    function handleMessage({ data }: MessageEvent<string>): void {
        const share: ShareView = JSON.parse(data);
        retryDelayMs = MIN_RETRY_DELAY_MS;
        schedule(handleFailure, SILENCE_TIMEOUT_MS);
        if (share.state !== 'active') {
            closeSocket();
            subscriptions.abort();
        }
        onView(share);
    }

    function handleFailure(): void {
        closeSocket();
        onDisconnect();
        // The jitter spreads out the viewers that one server restart disconnected.
        schedule(openSocket, retryDelayMs * (1 + Math.random()));
        retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }

    // A phone that slept or changed networks keeps a socket that looks open but is dead.
    function replaceSocket(): void {
        if (!document.hidden) {
            closeSocket();
            openSocket();
        }
    }

    const subscriptions = new AbortController();
    const { signal } = subscriptions;
    document.addEventListener('visibilitychange', replaceSocket, { signal });
    window.addEventListener('online', replaceSocket, { signal });
    window.addEventListener('offline', handleFailure, { signal });
    openSocket();
}
