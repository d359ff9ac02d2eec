import type { Bounds } from '../../domain/geometry';
import { type AreaDownload, needsTiles, type OfflineArea } from '../../domain/offline/area';
import { estimateTileBytes } from '../../domain/offline/tileCells';
import { insertPendingDeletion, selectPendingDeletions } from '../../storage/offline/areas';
import type { Observable } from '../observable';
import {
    buildDownloadReport,
    createAreaRecord,
    fetchAreaRecords,
    sendPendingDeletions,
    updateAreaRecord,
} from './areaRecords';
import type { AreaRegistry } from './areaRegistry';
import { createDownloadQueue } from './downloadQueue';
import { getPackNames, reconcilePacks, requeueInterruptedDownloads } from './launchRecovery';
import type { OfflineDependencies } from './offlineServices';

export interface NewArea {
    /** The same id on a retry, so that a lost response adds no second area. */
    id: string;
    name: string;
    bounds: Bounds;
}

export interface DownloadOptions {
    isMeteredAllowed: boolean;
}

export interface OfflineAreas {
    areas: Observable<readonly OfflineArea[]>;
    /** Checks the packs and starts the download queue. It makes no request of its own. */
    start(): Promise<void>;
    /** Sends deletions made offline, and takes over what the account's other phones changed. */
    synchronize(): Promise<void>;
    addArea(area: NewArea, options: DownloadOptions): Promise<void>;
    /** Downloads, resumes or updates the area: it fetches whatever is missing or out of date. */
    queueDownload(id: string, options: DownloadOptions): Promise<void>;
    pauseDownload(id: string): Promise<void>;
    renameArea(id: string, name: string): Promise<void>;
    /** Works offline too: the server learns of it on the next `synchronize`. */
    deleteArea(id: string): Promise<void>;
}

export function createOfflineAreas(
    dependencies: OfflineDependencies,
    registry: AreaRegistry,
): OfflineAreas {
    const { session, database, tilePacks, createUuid, getTime } = dependencies;
    const queue = createDownloadQueue(dependencies, registry, reportDownload);
    let startup: Promise<void> | undefined;

    function reportDownload(id: string): void {
        const area = registry.findArea(id);
        // The report only informs the server, so losing it changes nothing on the phone.
        if (area && dependencies.network.getValue().isOnline) {
            updateAreaRecord(dependencies, id, buildDownloadReport(area)).catch(() => undefined);
        }
    }

    function getOwnerId(): string {
        const user = session.user.getValue();
        if (!user) {
            throw new Error('Offline areas need a signed-in user');
        }
        return user.uid;
    }

    function buildDownload(area: OfflineArea, options: DownloadOptions): AreaDownload {
        // An update downloads under a new name, so the old pack stays whole until it is replaced.
        const newPackName = needsTiles(area, getTime()) ? createUuid() : null;
        return {
            state: 'queued',
            failureReason: null,
            packName: area.download?.packName ?? newPackName,
            progress: area.download?.progress ?? 0,
            ...options,
        };
    }

    async function removeFromPhone(id: string): Promise<void> {
        await queue.stopDownload(id);
        const area = registry.findArea(id);
        if (area) {
            await registry.removeArea(id);
            for (const name of getPackNames(area)) {
                // A pack that stays behind is deleted at the next launch.
                await tilePacks.deletePack(name).catch(console.warn);
            }
        }
    }

    async function removeMatchingAreas(isMatch: (area: OfflineArea) => boolean): Promise<void> {
        await registry.restored;
        for (const { id } of registry.areas.getValue().filter(isMatch)) {
            await removeFromPhone(id);
        }
    }

    async function runStartup(): Promise<void> {
        await Promise.all([registry.restored, session.restored]);
        await requeueInterruptedDownloads(registry).catch(console.warn);
        await reconcilePacks(registry, tilePacks).catch(console.warn);
        queue.start();
    }

    async function synchronize(): Promise<void> {
        await registry.restored;
        const ownerId = getOwnerId();
        // The pack budget is the phone's, and this user cannot delete another account's areas.
        await removeMatchingAreas((area) => area.ownerId !== ownerId);
        await sendPendingDeletions(dependencies, ownerId);
        // An area added or deleted while the request runs must not be undone by its answer.
        const knownIds = registry.areas.getValue().map(({ id }) => id);
        const records = await fetchAreaRecords(dependencies, ownerId);
        const deletedIds = await selectPendingDeletions(database, ownerId);
        if (session.user.getValue()?.uid !== ownerId) {
            return;
        }

        const recordIds = records.map(({ id }) => id);
        await removeMatchingAreas(({ id }) => knownIds.includes(id) && !recordIds.includes(id));
        for (const record of records) {
            const area = registry.findArea(record.id);
            if (!area && !knownIds.includes(record.id) && !deletedIds.includes(record.id)) {
                await registry.addArea(record);
            } else if (area && area.name !== record.name) {
                await registry.updateArea(record.id, { name: record.name });
            }
        }
    }

    session.onAccountDeleted((uid) => removeMatchingAreas(({ ownerId }) => ownerId === uid));

    return {
        areas: registry.areas,
        start: () => (startup ??= runStartup()),
        synchronize,
        addArea: async (newArea, options) => {
            const area: OfflineArea = {
                ...newArea,
                ownerId: getOwnerId(),
                sizeBytes: estimateTileBytes([newArea.bounds]),
                tiles: null,
                content: null,
                download: null,
            };
            // Until the server has the deletions, they count against its limit.
            await sendPendingDeletions(dependencies, area.ownerId);
            await createAreaRecord(dependencies, area);
            await registry.addArea({ ...area, download: buildDownload(area, options) });
        },
        queueDownload: async (id, options) => {
            const area = registry.findArea(id);
            if (area && area.download?.state !== 'downloading') {
                await registry.updateArea(id, { download: buildDownload(area, options) });
            }
        },
        pauseDownload: async (id) => {
            await queue.stopDownload(id);
            await registry.updateDownload(id, { state: 'failed', failureReason: 'paused' });
        },
        renameArea: async (id, name) => {
            await updateAreaRecord(dependencies, id, { name });
            await registry.updateArea(id, { name });
        },
        deleteArea: async (id) => {
            const area = registry.findArea(id);
            if (area) {
                await insertPendingDeletion(database, area);
                await removeFromPhone(id);
                // A deletion that cannot be sent now stays pending.
                sendPendingDeletions(dependencies, area.ownerId).catch(() => undefined);
            }
        },
    };
}
