import type { Schemas } from '../../api/types';
import type { Database, SqlExecutor, SqlValue } from '../database';
import { buildParkRow, buildPlaceRow, buildRouteRow } from './recordRows';

// Each statement is a round trip to the native module. SQLite allows 32,766 parameters in one.
const ROWS_PER_STATEMENT = 250;

export type AreaRecords = Pick<Schemas['OfflineAreaContent'], 'places' | 'routes' | 'parks'>;

async function insertRows(executor: SqlExecutor, table: string, rows: SqlValue[][]): Promise<void> {
    for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
        const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
        const placeholders = `(${batch[0].map(() => '?').join()})`;
        await executor.run(
            `INSERT OR REPLACE INTO ${table} VALUES ${batch.map(() => placeholders).join()}`,
            batch.flat(),
        );
    }
}

export function deleteUnreferencedRecords(executor: SqlExecutor): Promise<void> {
    return executor.run(`
        DELETE FROM offline_records AS record WHERE NOT EXISTS (
            SELECT 1 FROM offline_area_records WHERE kind = record.kind AND id = record.id
        )`);
}

/** One transaction, so that a failure leaves the area's earlier records as they were. */
export function replaceAreaRecords(
    database: Database,
    areaId: string,
    { places, routes, parks }: AreaRecords,
): Promise<void> {
    const rows = [
        ...places.map(buildPlaceRow),
        ...routes.map(buildRouteRow),
        ...parks.map(buildParkRow),
    ];
    const references = rows.map(([kind, id]) => [kind, id, areaId]);
    return database.runTransaction(async (transaction) => {
        await transaction.run('DELETE FROM offline_area_records WHERE area_id = ?', [areaId]);
        await insertRows(transaction, 'offline_records', rows);
        await insertRows(transaction, 'offline_area_records', references);
        await deleteUnreferencedRecords(transaction);
    });
}
