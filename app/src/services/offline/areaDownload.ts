import { addTimeout, readData } from '../../api/client';
import type { OfflineArea } from '../../domain/offline/area';
import { buildThumbnail } from '../../domain/offline/thumbnail';
import { containsPosition } from '../../domain/geometry';
import { replaceAreaRecords } from '../../storage/offline/recordWrites';
import type { AreaRegistry } from './areaRegistry';
import type { OfflineDependencies } from './offlineServices';

const CONTENT_TIMEOUT_MS = 120_000;
/** The part of the progress that places and routes stand for. The tiles are the rest. */
const CONTENT_PROGRESS = 0.05;

async function downloadContent(
    { api, fetch, database, markers }: OfflineDependencies,
    registry: AreaRegistry,
    { id, bounds }: OfflineArea,
    signal: AbortSignal,
): Promise<void> {
    const content = await readData(
        api.GET('/offline-areas/{id}/content', {
            params: { path: { id } },
            fetch: addTimeout(fetch, CONTENT_TIMEOUT_MS),
            signal,
        }),
    );
    // After the content, so that the known dataset version is never older than the area's.
    await markers.refreshDataset(signal);
    await markers.loadTiles(bounds, signal);
    await replaceAreaRecords(database, id, content);

    const markedPlaces = content.places.filter(
        (place) => place.category !== 'parking' && containsPosition(bounds, place),
    );
    await registry.updateArea(id, {
        content: {
            datasetVersion: content.datasetVersion,
            placeCount: markedPlaces.length,
            routeCount: content.routes.length,
            thumbnail: buildThumbnail(bounds, markedPlaces, content.routes),
        },
    });
}

/**
 * Stores the area's places and routes, then its tiles when `download.packName` asks for them.
 * What the area held before stays in use until its successor is complete.
 */
export async function downloadArea(
    dependencies: OfflineDependencies,
    registry: AreaRegistry,
    area: OfflineArea,
    signal: AbortSignal,
): Promise<void> {
    const { tilePacks, getTime } = dependencies;
    const { id, bounds, tiles: previousTiles } = area;
    const packName = area.download?.packName;
    let reportedProgress = area.download?.progress ?? 0;

    if (reportedProgress < CONTENT_PROGRESS) {
        await downloadContent(dependencies, registry, area, signal);
    }
    if (!packName) {
        await registry.commitArea(id, { download: null });
        return;
    }

    // Android reports progress without a throttle, so only whole percents are stored.
    function reportProgress(fraction: number): void {
        const progress = Math.max(CONTENT_PROGRESS, Math.floor(fraction * 100) / 100);
        if (progress > reportedProgress) {
            reportedProgress = progress;
            registry.updateDownload(id, { progress }).catch(console.warn);
        }
    }

    reportProgress(0);
    const sizeBytes = await tilePacks.downloadPack({
        name: packName,
        bounds,
        signal,
        onProgress: reportProgress,
    });
    const tiles = { packName, downloadedAt: getTime() };
    await registry.commitArea(id, { tiles, sizeBytes, download: null });
    if (previousTiles) {
        // A pack that stays behind is deleted at the next launch.
        await tilePacks.deletePack(previousTiles.packName).catch(console.warn);
    }
}
