import { z } from 'zod';

import { readData } from '../../api/client';
import { ignoreStatus } from '../../api/ignoreStatus';
import type { Schemas } from '../../api/types';
import { LANGUAGES } from '../../domain/language';
import { readJson, writeJson } from '../../storage/keyValues';
import type { CoreServices } from '../coreServices';
import { createObservable, type Observable, type Unsubscribe } from '../observable';
import type { AccountAdapters } from './adapters';
import { createAuthenticationMiddleware, type Credentials } from './authentication';
import { createHooks, type Hook } from './hooks';
import { createTokenStore } from './tokenStore';

export type User = Schemas['Profile'];

// The user is in SQLite, not beside the token: the iOS keychain outlives a reinstall.
const USER_KEY = 'user';
const RENEWAL_INTERVAL_MS = 24 * 60 * 60 * 1000;

const userSchema = z.object({
    uid: z.string(),
    email: z.string(),
    displayName: z.string().nullable(),
    language: z.enum(LANGUAGES),
    createdAt: z.string(),
}) satisfies z.ZodType<User>;

export interface Session extends Credentials {
    /** Stays set when the session expires, so that the user's local data stays usable. */
    user: Observable<User | null>;
    isExpired: Observable<boolean>;
    /** Resolves, without the network, when `user` holds the stored user. */
    restored: Promise<void>;
    requestCode(email: string): Promise<void>;
    signIn(email: string, code: string): Promise<void>;
    /** Works offline; the token is then revoked by a later `synchronize`. */
    signOut(): Promise<void>;
    deleteAccount(): Promise<void>;
    setDisplayName(displayName: string): Promise<void>;
    /** Revokes past sessions, renews the token at most daily and stores the language. */
    synchronize(): Promise<void>;
    /** Also fires when the user of an expired session signs in again. */
    onSignedIn(hook: Hook<User>): Unsubscribe;
    /** Fires once when the server refuses the token. */
    onExpired(hook: Hook<void>): Unsubscribe;
    /** Runs while the token is valid, before deletion too. A rejection cancels the sign-out. */
    onBeforeSignOut(hook: Hook<User>): Unsubscribe;
    onAccountDeleted(hook: Hook<string>): Unsubscribe;
}

export function createSession(dependencies: CoreServices & AccountAdapters): Session {
    const { api, keyValues, getLanguage, getTime } = dependencies;
    const tokens = createTokenStore(dependencies.secureStorage);
    const user = createObservable<User | null>(null);
    const isExpired = createObservable(false);
    const signedInHooks = createHooks<User>();
    const expiredHooks = createHooks();
    const beforeSignOutHooks = createHooks<User>();
    const accountDeletedHooks = createHooks<string>();
    let renewedAt = -Infinity;

    async function restore(): Promise<void> {
        const storedUser = await readJson(keyValues, USER_KEY, userSchema);
        user.setValue(storedUser);
        // A failed read of the token throws, and is not taken for an expired session.
        isExpired.setValue(storedUser !== null && (await tokens.getToken(storedUser.uid)) === null);
    }
    const restored = restore().catch(console.warn);

    async function setUser(nextUser: User | null): Promise<void> {
        await writeJson(keyValues, USER_KEY, nextUser);
        user.setValue(nextUser);
    }

    async function getAuthorization(): Promise<string | null> {
        await restored;
        const uid = user.getValue()?.uid;
        const token = uid && (await tokens.getToken(uid));
        if (uid && !token && uid === user.getValue()?.uid) {
            isExpired.setValue(true);
        }
        return token ? `Bearer ${token}` : null;
    }

    async function handleUnauthorized(authorization: string | null): Promise<void> {
        const uid = user.getValue()?.uid;
        const isCurrent = authorization !== null && authorization === (await getAuthorization());
        if (uid && isCurrent && !isExpired.getValue()) {
            isExpired.setValue(true);
            await tokens.setToken(uid, null);
            await expiredHooks.runAll();
        }
    }

    async function clearSession({ uid }: User): Promise<void> {
        await setUser(null);
        isExpired.setValue(false);
        await tokens.setToken(uid, null);
    }

    async function updateProfile(body: Schemas['ProfileUpdate']): Promise<void> {
        const profile = await readData(api.PATCH('/me', { body }));
        if (profile.uid === user.getValue()?.uid) {
            await setUser(profile);
        }
    }

    async function revokePastSessions(): Promise<void> {
        for (const token of await tokens.getUnrevokedTokens()) {
            const headers = { Authorization: `Bearer ${token}` };
            await readData(api.DELETE('/auth/sessions/current', { headers })).catch(
                ignoreStatus(401),
            );
            const unrevokedTokens = await tokens.getUnrevokedTokens();
            await tokens.setUnrevokedTokens(unrevokedTokens.filter((other) => other !== token));
        }
    }

    async function renewToken(): Promise<void> {
        const grant = await readData(api.PUT('/auth/sessions/current'));
        if (grant.user.uid === user.getValue()?.uid) {
            renewedAt = getTime();
            await Promise.all([tokens.setToken(grant.user.uid, grant.token), setUser(grant.user)]);
        }
    }

    api.use(createAuthenticationMiddleware({ getAuthorization, handleUnauthorized }));

    return {
        user,
        isExpired,
        restored,
        getAuthorization,
        handleUnauthorized,
        onSignedIn: signedInHooks.add,
        onExpired: expiredHooks.add,
        onBeforeSignOut: beforeSignOutHooks.add,
        onAccountDeleted: accountDeletedHooks.add,
        requestCode: async (email) => {
            await readData(api.POST('/auth/codes', { body: { email, language: getLanguage() } }));
        },
        signIn: async (email, code) => {
            const grant = await readData(api.POST('/auth/sessions', { body: { email, code } }));
            await restored;
            const previousUser = user.getValue();
            await tokens.setToken(grant.user.uid, grant.token);
            await setUser(grant.user);
            isExpired.setValue(false);
            renewedAt = getTime();
            // The address has a new account, so the old one was deleted on another device.
            if (previousUser?.email === grant.user.email && previousUser.uid !== grant.user.uid) {
                await accountDeletedHooks.runAll(previousUser.uid);
            }
            void signedInHooks.runAll(grant.user);
        },
        signOut: async () => {
            const currentUser = user.getValue();
            if (!currentUser) {
                return;
            }
            await beforeSignOutHooks.runOrReject(currentUser);
            const token = await tokens.getToken(currentUser.uid);
            if (token) {
                await tokens.setUnrevokedTokens([...(await tokens.getUnrevokedTokens()), token]);
            }
            await clearSession(currentUser);
            void revokePastSessions().catch(() => undefined);
        },
        deleteAccount: async () => {
            const currentUser = user.getValue();
            if (!currentUser) {
                return;
            }
            await beforeSignOutHooks.runAll(currentUser);
            await readData(api.DELETE('/me'));
            await clearSession(currentUser);
            await accountDeletedHooks.runAll(currentUser.uid);
        },
        setDisplayName: (displayName) => updateProfile({ displayName }),
        synchronize: async () => {
            await revokePastSessions();
            if ((await getAuthorization()) === null) {
                return;
            }
            if (getTime() - renewedAt >= RENEWAL_INTERVAL_MS) {
                await renewToken();
            }
            if (user.getValue()?.language !== getLanguage()) {
                await updateProfile({ language: getLanguage() });
            }
        },
    };
}
