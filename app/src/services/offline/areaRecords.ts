/** The account's area records on the server. */

import { readData } from '../../api/client';
import type { Schemas } from '../../api/types';
import type { OfflineArea } from '../../domain/offline/area';
import { PACK_MAX_ZOOM, PACK_MIN_ZOOM } from '../../domain/offline/tileCells';
import { deletePendingDeletion, selectPendingDeletions } from '../../storage/offline/areas';
import type { OfflineDependencies } from './offlineServices';

type Dependencies = Pick<OfflineDependencies, 'api' | 'database'>;

export async function createAreaRecord({ api }: Dependencies, area: OfflineArea): Promise<void> {
    const { id, name, bounds, sizeBytes } = area;
    const zoomRange = { minZoom: PACK_MIN_ZOOM, maxZoom: PACK_MAX_ZOOM };
    const body = { id, name, bbox: [...bounds], sizeBytes, ...zoomRange };
    await readData(api.POST('/offline-areas', { body }));
}

export async function updateAreaRecord(
    { api }: Dependencies,
    id: string,
    body: Schemas['OfflineAreaUpdate'],
): Promise<void> {
    await readData(api.PATCH('/offline-areas/{id}', { params: { path: { id } }, body }));
}

export function buildDownloadReport(area: OfflineArea): Schemas['OfflineAreaUpdate'] {
    const { download, tiles, content, sizeBytes } = area;
    return {
        status: download?.state ?? 'ready',
        progress: download?.progress ?? 1,
        sizeBytes,
        datasetVersion: content?.datasetVersion,
        downloadedAt: tiles && new Date(tiles.downloadedAt).toISOString(),
    };
}

export async function sendPendingDeletions(
    { api, database }: Dependencies,
    ownerId: string,
): Promise<void> {
    for (const id of await selectPendingDeletions(database, ownerId)) {
        await readData(api.DELETE('/offline-areas/{id}', { params: { path: { id } } }));
        await deletePendingDeletion(database, id);
    }
}

/** Returns the account's areas as a phone that has downloaded none of them knows them. */
export async function fetchAreaRecords(
    { api }: Dependencies,
    ownerId: string,
): Promise<OfflineArea[]> {
    const { items } = await readData(api.GET('/offline-areas'));
    return items.map(({ id, name, sizeBytes, bbox: [west, south, east, north] }) => ({
        id,
        ownerId,
        name,
        bounds: [west, south, east, north],
        sizeBytes,
        tiles: null,
        content: null,
        download: null,
    }));
}
