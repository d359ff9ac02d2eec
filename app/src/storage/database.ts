import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

/** The subset of expo-sqlite that the app uses. */
export interface SqlConnection {
    execAsync(sql: string): Promise<void>;
    runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
    getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
}

export interface SqlExecutor {
    run(sql: string, parameters?: SqlValue[]): Promise<void>;
    selectAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface Database extends SqlExecutor {
    /** `work` must use only the executor it receives: the database waits until `work` ends. */
    runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

async function runInTransaction<Result>(
    connection: SqlConnection,
    work: () => Promise<Result>,
): Promise<Result> {
    await connection.execAsync('BEGIN IMMEDIATE');
    try {
        const result = await work();
        await connection.execAsync('COMMIT');
        return result;
    } catch (error) {
        // SQLite rolls back by itself on a full disk, and ROLLBACK then fails.
        await connection.execAsync('ROLLBACK').catch(() => undefined);
        throw error;
    }
}

async function applyMigrations(
    connection: SqlConnection,
    migrations: readonly string[],
): Promise<void> {
    const [{ user_version: appliedCount }] = await connection.getAllAsync<{ user_version: number }>(
        'PRAGMA user_version',
        [],
    );
    for (let index = appliedCount; index < migrations.length; index++) {
        await runInTransaction(connection, () =>
            connection.execAsync(`${migrations[index]}; PRAGMA user_version = ${index + 1}`),
        );
    }
}

/**
 * Opens and migrates the database on first use. Statements run one at a time, because on a
 * single connection a concurrent statement would join whichever transaction is open.
 */
export function createDatabase(
    openConnection: () => Promise<SqlConnection>,
    migrations: readonly string[] = MIGRATIONS,
): Database {
    let openedConnection: SqlConnection | undefined;
    let isMigrated = false;
    let queueTail: Promise<unknown> = Promise.resolve();

    async function getConnection(): Promise<SqlConnection> {
        openedConnection ??= await openConnection();
        if (!isMigrated) {
            await openedConnection.execAsync('PRAGMA foreign_keys = ON');
            await applyMigrations(openedConnection, migrations);
            isMigrated = true;
        }
        return openedConnection;
    }

    function enqueue<Result>(
        task: (connection: SqlConnection) => Promise<Result>,
    ): Promise<Result> {
        const result = queueTail.then(getConnection).then(task);
        queueTail = result.catch(() => undefined);
        return result;
    }

    return {
        run: (sql, parameters) =>
            enqueue((connection) => createExecutor(connection).run(sql, parameters)),
        selectAll: (sql, parameters) =>
            enqueue((connection) => createExecutor(connection).selectAll(sql, parameters)),
        runTransaction: (work) =>
            enqueue((connection) =>
                runInTransaction(connection, () => work(createExecutor(connection))),
            ),
    };
}

function createExecutor(connection: SqlConnection): SqlExecutor {
    return {
        run: async (sql, parameters = []) => {
            await connection.runAsync(sql, parameters);
        },
        selectAll: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    };
}
