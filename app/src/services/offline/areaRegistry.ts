import type { AreaDownload, OfflineArea } from '../../domain/offline/area';
import type { Database } from '../../storage/database';
import { deleteArea, selectAreas, upsertArea } from '../../storage/offline/areas';
import { createObservable, type Observable } from '../observable';

/**
 * The areas that this phone knows. Each change reaches `areas` at once and SQLite afterwards, so
 * the screen also shows a failure that a full disk cannot store.
 */
export interface AreaRegistry {
    areas: Observable<readonly OfflineArea[]>;
    /** Resolves when `areas` holds the stored areas. */
    restored: Promise<void>;
    findArea(id: string): OfflineArea | undefined;
    addArea(area: OfflineArea): Promise<void>;
    updateArea(id: string, changes: Partial<OfflineArea>): Promise<void>;
    /** Like `updateArea`, but SQLite comes first: an area must not read ready before it is stored. */
    commitArea(id: string, changes: Partial<OfflineArea>): Promise<void>;
    updateDownload(id: string, changes: Partial<AreaDownload>): Promise<void>;
    removeArea(id: string): Promise<void>;
}

export function createAreaRegistry(database: Database): AreaRegistry {
    const areas = createObservable<readonly OfflineArea[]>([]);
    const findArea = (id: string): OfflineArea | undefined =>
        areas.getValue().find((area) => area.id === id);
    const getOtherAreas = (id: string): OfflineArea[] =>
        areas.getValue().filter((area) => area.id !== id);

    async function updateArea(id: string, changes: Partial<OfflineArea>): Promise<void> {
        const area = findArea(id);
        if (area) {
            const updatedArea = { ...area, ...changes };
            const write = upsertArea(database, updatedArea);
            areas.setValue(areas.getValue().map((other) => (other === area ? updatedArea : other)));
            await write;
        }
    }

    return {
        areas,
        restored: selectAreas(database).then(areas.setValue),
        findArea,
        updateArea,
        addArea: async (area) => {
            const write = upsertArea(database, area);
            areas.setValue([...getOtherAreas(area.id), area]);
            await write;
        },
        commitArea: async (id, changes) => {
            const area = findArea(id);
            if (area) {
                await upsertArea(database, { ...area, ...changes });
                // Merges with what changed during the write, such as the name.
                await updateArea(id, changes);
            }
        },
        updateDownload: async (id, changes) => {
            const download = findArea(id)?.download;
            if (download) {
                await updateArea(id, { download: { ...download, ...changes } });
            }
        },
        removeArea: async (id) => {
            areas.setValue(getOtherAreas(id));
            await deleteArea(database, id);
        },
    };
}
