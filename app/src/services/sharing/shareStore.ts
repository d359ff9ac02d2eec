import { z } from 'zod';

import { type KeyValueStore, readJson, writeJson } from '../../storage/keyValues';
import { createObservable, type Observable } from '../observable';

const STORAGE_KEY = 'shares';

const positionSchema = z.object({
    lat: z.number(),
    lon: z.number(),
    recordedAt: z.string(),
    accuracyM: z.number().nullable(),
    batteryLevel: z.number().nullable(),
});

const shareSchema = z.object({
    token: z.string(),
    url: z.string(),
    label: z.string().nullable(),
    ownerUid: z.string(),
    /**
     * `sending`: this phone uploads to it. `remote`: another phone or installation created it.
     * `stopping`: the user has stopped it, but the server has not confirmed that yet.
     */
    status: z.enum(['sending', 'remote', 'stopping']),
    /** Times are milliseconds since the epoch. */
    expiresAt: z.number().nullable(),
    lastUploadAt: z.number().nullable(),
    /** The newest position, until the server has it. Older ones are not kept. */
    pendingPosition: positionSchema.nullable(),
});

export type Share = z.infer<typeof shareSchema>;

/** The shares of every account that has used this phone, newest first. */
export interface ShareStore extends Observable<Share[]> {
    restored: Promise<void>;
    /** Applies `transform` at once, and resolves when the result is stored. */
    updateShares(transform: (shares: Share[]) => Share[]): Promise<void>;
    updateShare(token: string, getChanges: (share: Share) => Partial<Share>): Promise<void>;
    removeShares(predicate: (share: Share) => boolean): Promise<void>;
}

export function hasExpired({ expiresAt }: Share, now: number): boolean {
    return expiresAt !== null && expiresAt <= now;
}

export function createShareStore(keyValues: KeyValueStore): ShareStore {
    const shares = createObservable<Share[]>([]);

    // A full disk must not keep a position or a stop from reaching the server.
    async function updateShares(transform: (shares: Share[]) => Share[]): Promise<void> {
        shares.setValue(transform(shares.getValue()));
        await writeJson(keyValues, STORAGE_KEY, shares.getValue()).catch(console.warn);
    }

    return {
        getValue: shares.getValue,
        subscribe: shares.subscribe,
        restored: readJson(keyValues, STORAGE_KEY, z.array(shareSchema)).then(
            (stored) => shares.setValue(stored ?? []),
            console.warn,
        ),
        updateShares,
        updateShare: (token, getChanges) =>
            updateShares((current) =>
                current.map((share) =>
                    share.token === token ? { ...share, ...getChanges(share) } : share,
                ),
            ),
        removeShares: async (predicate) => {
            if (shares.getValue().some(predicate)) {
                await updateShares((current) => current.filter((share) => !predicate(share)));
            }
        },
    };
}
