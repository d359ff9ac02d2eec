import type { AreaDownload, OfflineArea } from '../../domain/offline/area';
import type { AreaRegistry } from './areaRegistry';
import type { TilePacks } from './tilePacks';

export function getPackNames({ tiles, download }: OfflineArea): string[] {
    return [tiles?.packName, download?.packName].filter((name) => typeof name === 'string');
}

/** Queues again the downloads that the end of the last process cut short. */
export async function requeueInterruptedDownloads(registry: AreaRegistry): Promise<void> {
    const areas = registry.areas.getValue();
    await Promise.all(
        areas
            .filter(({ download }) => download?.state === 'downloading')
            .map(({ id }) => registry.updateDownload(id, { state: 'queued' })),
    );
}

/**
 * SQLite and Mapbox's tile store can disagree, after a restored backup or a crash between two
 * writes. An area whose pack is gone becomes failed, and a pack without an area is deleted.
 */
export async function reconcilePacks(registry: AreaRegistry, tilePacks: TilePacks): Promise<void> {
    const packs = await tilePacks.listPacks();
    const completeNames = packs.filter(({ isComplete }) => isComplete).map(({ name }) => name);

    for (const { id, tiles, download } of registry.areas.getValue()) {
        if (tiles && !completeNames.includes(tiles.packName)) {
            const repair: AreaDownload = {
                state: 'failed',
                failureReason: 'pack_missing',
                packName: tiles.packName,
                progress: 0,
                isMeteredAllowed: false,
            };
            await registry.updateArea(id, {
                tiles: null,
                download: download?.packName ? download : repair,
            });
        }
    }

    const usedNames = registry.areas.getValue().flatMap(getPackNames);
    for (const { name } of packs.filter((pack) => !usedNames.includes(pack.name))) {
        await tilePacks.deletePack(name);
    }
}
