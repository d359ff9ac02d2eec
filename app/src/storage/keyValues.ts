import type { ZodType } from 'zod';

import type { Database } from './database';

export interface KeyValueStore {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export function createSqlKeyValueStore(database: Database): KeyValueStore {
    return {
        getItem: async (key) => {
            const rows = await database.selectAll<{ value: string }>(
                'SELECT value FROM key_values WHERE key = ?',
                [key],
            );
            return rows[0]?.value ?? null;
        },
        setItem: (key, value) =>
            database.run('INSERT OR REPLACE INTO key_values (key, value) VALUES (?, ?)', [
                key,
                value,
            ]),
        removeItem: (key) => database.run('DELETE FROM key_values WHERE key = ?', [key]),
    };
}

/** Returns the JSON value of `key`, or null when it is absent or does not match `schema`. */
export async function readJson<Value>(
    store: KeyValueStore,
    key: string,
    schema: ZodType<Value>,
): Promise<Value | null> {
    const json = await store.getItem(key);
    return json === null ? null : (schema.safeParse(JSON.parse(json)).data ?? null);
}

export function writeJson(store: KeyValueStore, key: string, value: unknown): Promise<void> {
    return store.setItem(key, JSON.stringify(value));
}
