import { openMemoryConnection } from '../../test/fakes/sqlConnection';
import { createDatabase, type Database } from './database';
import { MIGRATIONS } from './migrations';

const CREATE_NOTES = 'CREATE TABLE notes (text TEXT)';

/** Returns a function that opens the same database each time, as a new launch would. */
function createOpener() {
    const connection = openMemoryConnection();
    return (migrations: readonly string[]) => createDatabase(() => connection, migrations);
}

const selectSchema = (database: Database) =>
    database.selectAll('SELECT name, sql FROM sqlite_master ORDER BY name');

test('a new database has the latest version', async () => {
    expect(await createOpener()(MIGRATIONS).selectAll('PRAGMA user_version')).toEqual([
        { user_version: MIGRATIONS.length },
    ]);
});

test.each(MIGRATIONS.map((_, index) => index + 1))(
    'version %d upgrades to the schema of a new database and keeps its data',
    async (version) => {
        const openDatabase = createOpener();
        await openDatabase(MIGRATIONS.slice(0, version)).run(
            "INSERT INTO key_values VALUES ('a', '1')",
        );

        const database = openDatabase(MIGRATIONS);

        expect(await selectSchema(database)).toEqual(
            await selectSchema(createOpener()(MIGRATIONS)),
        );
        expect(await database.selectAll('SELECT * FROM key_values')).toEqual([
            { key: 'a', value: '1' },
        ]);
    },
);

test('a migration that fails halfway changes nothing, and the next launch applies it', async () => {
    const openDatabase = createOpener();
    await expect(selectSchema(openDatabase([`${CREATE_NOTES}; NOT SQL`]))).rejects.toThrow(
        'syntax',
    );

    expect(await selectSchema(openDatabase([CREATE_NOTES]))).toEqual([
        { name: 'notes', sql: CREATE_NOTES },
    ]);
});

test('an older app opens a newer database without changing its version', async () => {
    const openDatabase = createOpener();
    await selectSchema(openDatabase([CREATE_NOTES, 'CREATE TABLE tags (name TEXT)']));

    expect(await openDatabase([CREATE_NOTES]).selectAll('PRAGMA user_version')).toEqual([
        { user_version: 2 },
    ]);
});

test('a failed transaction does not roll back a concurrent statement', async () => {
    const database = createOpener()([CREATE_NOTES]);

    await Promise.allSettled([
        database.runTransaction(async (transaction) => {
            await transaction.run("INSERT INTO notes VALUES ('rolled back')");
            throw new Error('Failure inside the transaction');
        }),
        database.run("INSERT INTO notes VALUES ('kept')"),
    ]);

    expect(await database.selectAll('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
});
