import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import type { SqlConnection, SqlValue } from '../../src/storage/database';

/** Real SQLite, in memory. */
export async function openMemoryConnection(): Promise<SqlConnection> {
    const database = new (await initSqlJs()).Database();
    return {
        execAsync: async (sql) => void database.exec(sql),
        runAsync: async (sql, parameters) => database.run(sql, parameters),
        getAllAsync: async <Row>(sql: string, parameters: SqlValue[]) => {
            const [{ columns = [], values = [] } = {}] = database.exec(sql, parameters);
            return values.map(
                (row) =>
                    Object.fromEntries(columns.map((name, index) => [name, row[index]])) as Row,
            );
        },
    };
}
