import type { Schemas } from '../api/types';
import type { SqlExecutor } from './database';

export type SavedList = Schemas['ListDetail'];

/** Returns the lists of `ownerUid`, newest first. */
export async function selectSavedLists(
    database: SqlExecutor,
    ownerUid: string,
): Promise<SavedList[]> {
    const rows = await database.selectAll<{ detail: string }>(
        `SELECT detail FROM saved_lists WHERE owner_uid = ? ORDER BY detail ->> 'createdAt' DESC`,
        [ownerUid],
    );
    return rows.map(({ detail }) => JSON.parse(detail));
}

export function storeSavedList(
    database: SqlExecutor,
    ownerUid: string,
    list: SavedList,
): Promise<void> {
    return database.run(
        'INSERT OR REPLACE INTO saved_lists (owner_uid, id, detail) VALUES (?, ?, ?)',
        [ownerUid, list.id, JSON.stringify(list)],
    );
}

export function deleteSavedList(database: SqlExecutor, id: string): Promise<void> {
    return database.run('DELETE FROM saved_lists WHERE id = ?', [id]);
}

export function deleteSavedLists(database: SqlExecutor, ownerUid: string): Promise<void> {
    return database.run('DELETE FROM saved_lists WHERE owner_uid = ?', [ownerUid]);
}
