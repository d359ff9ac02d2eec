import type { OfflineArea } from '../../domain/offline/area';
import type { Database, SqlExecutor } from '../database';
import { selectJson } from './recordQueries';
import { deleteUnreferencedRecords } from './recordWrites';

/** Returns the areas in the order in which they were added. */
export function selectAreas(executor: SqlExecutor): Promise<OfflineArea[]> {
    return selectJson(executor, 'SELECT area_json AS json FROM offline_areas ORDER BY rowid');
}

export function upsertArea(executor: SqlExecutor, area: OfflineArea): Promise<void> {
    // INSERT OR REPLACE would delete the row first, and its records with it.
    return executor.run(
        `INSERT INTO offline_areas (id, area_json) VALUES (?, ?)
        ON CONFLICT (id) DO UPDATE SET area_json = excluded.area_json`,
        [area.id, JSON.stringify(area)],
    );
}

/** Deletes the area and the records that no other area holds. */
export function deleteArea(database: Database, id: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
        await transaction.run('DELETE FROM offline_areas WHERE id = ?', [id]);
        await deleteUnreferencedRecords(transaction);
    });
}

export function insertPendingDeletion(executor: SqlExecutor, area: OfflineArea): Promise<void> {
    return executor.run(
        'INSERT OR IGNORE INTO offline_area_deletions (id, owner_id) VALUES (?, ?)',
        [area.id, area.ownerId],
    );
}

export async function selectPendingDeletions(
    executor: SqlExecutor,
    ownerId: string,
): Promise<string[]> {
    const rows = await executor.selectAll<{ id: string }>(
        'SELECT id FROM offline_area_deletions WHERE owner_id = ?',
        [ownerId],
    );
    return rows.map(({ id }) => id);
}

export function deletePendingDeletion(executor: SqlExecutor, id: string): Promise<void> {
    return executor.run('DELETE FROM offline_area_deletions WHERE id = ?', [id]);
}
