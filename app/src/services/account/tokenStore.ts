import { z } from 'zod';

import { readJson, writeJson } from '../../storage/keyValues';
import type { SecureStorage } from './adapters';

const UNREVOKED_TOKENS_KEY = 'unrevoked-tokens';
// Keeps the value under the 2 KB that some keychains accept.
const MAX_UNREVOKED_TOKENS = 5;

/** Tokens are stored by user, so that no request can go out under another account's token. */
export interface TokenStore {
    getToken(uid: string): Promise<string | null>;
    setToken(uid: string, token: string | null): Promise<void>;
    /** The tokens of past sign-outs that the server has not yet confirmed. */
    getUnrevokedTokens(): Promise<string[]>;
    setUnrevokedTokens(tokens: string[]): Promise<void>;
}

export function createTokenStore(storage: SecureStorage): TokenStore {
    const cachedTokens = new Map<string, string | null>();
    return {
        getToken: async (uid) => {
            if (!cachedTokens.has(uid)) {
                const storedToken = await storage.getItem(`token-${uid}`);
                // A token that was set during the read is newer.
                if (!cachedTokens.has(uid)) {
                    cachedTokens.set(uid, storedToken);
                }
            }
            return cachedTokens.get(uid) ?? null;
        },
        setToken: (uid, token) => {
            cachedTokens.set(uid, token);
            return token
                ? storage.setItem(`token-${uid}`, token)
                : storage.removeItem(`token-${uid}`);
        },
        getUnrevokedTokens: async () =>
            (await readJson(storage, UNREVOKED_TOKENS_KEY, z.array(z.string()))) ?? [],
        setUnrevokedTokens: (tokens) =>
            writeJson(storage, UNREVOKED_TOKENS_KEY, tokens.slice(-MAX_UNREVOKED_TOKENS)),
    };
}
