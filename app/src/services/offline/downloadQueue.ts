import { ApiError, isTransientError } from '../../api/errors';
import type { FailureReason, OfflineArea } from '../../domain/offline/area';
import {
    estimateAreaDownload,
    needsMeteredConsent,
    RESERVED_DISK_BYTES,
} from '../../domain/offline/limits';
import { downloadArea } from './areaDownload';
import type { AreaRegistry } from './areaRegistry';
import type { OfflineDependencies } from './offlineServices';
import { StalledDownloadError } from './tilePacks';

export interface DownloadQueue {
    /** Downloads the queued areas one at a time, whenever the phone is online and signed in. */
    start(): void;
    /** Resolves when the area's download, if it is running, has stopped and is marked paused. */
    stopDownload(id: string): Promise<void>;
}

interface ActiveDownload {
    id: string;
    controller: AbortController;
    stopReason: FailureReason | null;
    finished?: Promise<void>;
}

export function createDownloadQueue(
    dependencies: OfflineDependencies,
    registry: AreaRegistry,
    onDownloadEnd: (id: string) => void,
): DownloadQueue {
    const { lifetime, network, session, getFreeDiskBytes, getTime, setScreenKeptAwake } =
        dependencies;
    let active: ActiveDownload | null = null;

    /** Returns why `area` must not go on downloading, or null. */
    function findStopReason(area: OfflineArea): FailureReason | null {
        const { isOnline, isMetered } = network.getValue();
        if (!isOnline) {
            return 'network';
        }
        if (session.user.getValue()?.uid !== area.ownerId) {
            return 'signed_out';
        }
        const freeDiskBytes = getFreeDiskBytes();
        if (freeDiskBytes < RESERVED_DISK_BYTES) {
            return 'disk_full';
        }
        const areas = registry.areas.getValue();
        const { downloadBytes } = estimateAreaDownload(area, areas, freeDiskBytes, getTime());
        const needsConsent = needsMeteredConsent(downloadBytes, isMetered);
        return needsConsent && !area.download?.isMeteredAllowed ? 'metered' : null;
    }

    /** Neither Mapbox's errors nor SQLite's have a code, so the phone's state explains them. */
    function classifyError(error: unknown, area: OfflineArea): FailureReason {
        if (error instanceof ApiError && error.status === 401) {
            return 'signed_out';
        }
        const fallbackReason = isTransientError(error) ? 'network' : 'unknown';
        return (
            findStopReason(area) ??
            (error instanceof StalledDownloadError ? 'stalled' : fallbackReason)
        );
    }

    function abortDownload(download: ActiveDownload, reason: FailureReason): void {
        download.stopReason ??= reason;
        download.controller.abort();
    }

    async function runDownload(area: OfflineArea, download: ActiveDownload): Promise<void> {
        setScreenKeptAwake(true);
        try {
            await registry.updateDownload(area.id, { state: 'downloading' });
            await downloadArea(dependencies, registry, area, download.controller.signal);
        } catch (error) {
            if (lifetime.hasEnded()) {
                // The area stays `downloading`, so the next launch queues it again.
                return;
            }
            const failureReason = download.stopReason ?? classifyError(error, area);
            if (failureReason === 'unknown') {
                console.warn(error);
            }
            await registry
                .updateDownload(area.id, { state: 'failed', failureReason })
                .catch(console.warn);
        } finally {
            setScreenKeptAwake(false);
        }
        active = null;
        onDownloadEnd(area.id);
        reviewQueue();
    }

    function reviewQueue(): void {
        if (active) {
            const area = registry.findArea(active.id);
            const reason = area?.download ? findStopReason(area) : null;
            if (reason) {
                abortDownload(active, reason);
            }
            return;
        }
        const ownerId = session.user.getValue()?.uid;
        const area = registry.areas
            .getValue()
            .find((other) => other.ownerId === ownerId && other.download?.state === 'queued');
        if (area && network.getValue().isOnline && !lifetime.hasEnded()) {
            const download: ActiveDownload = {
                id: area.id,
                controller: new AbortController(),
                stopReason: null,
            };
            active = download;
            download.finished = runDownload(area, download);
        }
    }

    return {
        start: () => {
            registry.areas.subscribe(reviewQueue);
            session.user.subscribe(reviewQueue);
            lifetime.onEnd(network.subscribe(reviewQueue));
            lifetime.onEnd(() => active?.controller.abort());
            reviewQueue();
        },
        stopDownload: async (id) => {
            if (active?.id === id) {
                abortDownload(active, 'paused');
                await active.finished;
            }
        },
    };
}
