import type { OutboxItem } from '../domain/submissions';
import type { Database, SqlExecutor } from './database';

type OutboxRow = Omit<OutboxItem, 'submission'> & { submission: string };

/** Returns the items of `ownerUid` and the guest's, oldest first. */
export async function selectOutboxItems(
    database: SqlExecutor,
    ownerUid: string | null,
): Promise<OutboxItem[]> {
    const rows = await database.selectAll<OutboxRow>(
        `SELECT id, owner_uid AS ownerUid, submission, error_code AS errorCode FROM outbox
         WHERE owner_uid IS NULL OR owner_uid = ? ORDER BY sequence`,
        [ownerUid],
    );
    return rows.map((row) => ({ ...row, submission: JSON.parse(row.submission) }));
}

/** Inserts all of `items` or none. A review replaces its author's queued review of the place. */
export function insertOutboxItems(
    database: Database,
    items: readonly Omit<OutboxItem, 'errorCode'>[],
): Promise<void> {
    return database.runTransaction(async (transaction) => {
        for (const { id, ownerUid, submission } of items) {
            if (submission.kind === 'review') {
                await transaction.run(
                    `DELETE FROM outbox WHERE owner_uid = ? AND submission ->> 'kind' = 'review'
                     AND submission ->> '$.place.id' = ?`,
                    [ownerUid, submission.place.id],
                );
            }
            await transaction.run(
                'INSERT INTO outbox (id, owner_uid, submission) VALUES (?, ?, ?)',
                [id, ownerUid, JSON.stringify(submission)],
            );
        }
    });
}

export function setOutboxError(
    database: SqlExecutor,
    id: string,
    errorCode: string | null,
): Promise<void> {
    return database.run('UPDATE outbox SET error_code = ? WHERE id = ?', [errorCode, id]);
}

export function deleteOutboxItem(database: SqlExecutor, id: string): Promise<void> {
    return database.run('DELETE FROM outbox WHERE id = ?', [id]);
}
