import { z } from 'zod';

import { filtersSchema } from '../../domain/filters';
import { type KeyValueStore, readJson, writeJson } from '../../storage/keyValues';

const STORAGE_KEY = 'recentQueries';
const MAX_RECENT_QUERIES = 8;

const recentQuerySchema = z.object({
    text: z.string(),
    /** Lets the query be repeated offline. Null when filters alone cannot reproduce it. */
    parsedFilters: filtersSchema.nullable(),
    at: z.number(),
});

export type RecentQuery = z.infer<typeof recentQuerySchema>;

export function isSameQuery(first: string, second: string): boolean {
    return first.toLowerCase() === second.toLowerCase();
}

/** Returns the queries stored on this device, newest first. */
export async function readRecentQueries(keyValues: KeyValueStore): Promise<RecentQuery[]> {
    return (await readJson(keyValues, STORAGE_KEY, z.array(recentQuerySchema))) ?? [];
}

export function writeRecentQueries(
    keyValues: KeyValueStore,
    queries: readonly RecentQuery[],
): Promise<void> {
    return writeJson(keyValues, STORAGE_KEY, queries);
}

export function addRecentQuery(queries: readonly RecentQuery[], query: RecentQuery): RecentQuery[] {
    const others = queries.filter(({ text }) => !isSameQuery(text, query.text));
    return [query, ...others].slice(0, MAX_RECENT_QUERIES);
}
