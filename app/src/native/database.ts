import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../storage/database';

export async function openDatabase(): Promise<SqlConnection> {
    // On Android two opens share a native handle, and collecting either one closes it.
    const connection = await openDatabaseAsync('tuvalle.db', { useNewConnection: true });
    await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA busy_timeout = 5000');
    return connection;
}
