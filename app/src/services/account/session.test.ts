import { createTestServices, restartServices } from '../../../test/createTestServices';
import { buildErrorResponse } from '../../../test/fakes/server';
import { signInTestUser } from '../../../test/signIn';

const DAY_MS = 24 * 60 * 60 * 1000;
const OFFLINE = { isOnline: false, isMetered: false };
const ONLINE = { isOnline: true, isMetered: false };

async function createSignedInContext() {
    const clock = { now: 0 };
    const context = createTestServices({ getTime: () => clock.now });
    const user = await signInTestUser(context);
    const getLastAuthorization = () => context.server.requests.at(-1)?.headers.get('Authorization');
    return { ...context, session: context.services.session, user, clock, getLastAuthorization };
}

test('a restart restores the user without the network', async () => {
    const { adapters, fakes, user } = await createSignedInContext();
    fakes.network.setValue(OFFLINE);

    const { session } = restartServices(adapters);
    await session.restored;

    expect(session.user.getValue()).toEqual(user);
    expect(await session.getAuthorization()).toBe('Bearer token-of-user-1');
});

test('a token left in the keychain by an earlier install signs nobody in', async () => {
    const { secureStorage } = (await createSignedInContext()).fakes;

    const { session } = createTestServices({ secureStorage }).services;

    expect(await session.getAuthorization()).toBeNull();
});

test('a keychain that cannot be read at launch does not end the session', async () => {
    const { adapters, fakes } = await createSignedInContext();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
    jest.spyOn(fakes.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Locked'));

    const { session } = restartServices(adapters);
    await session.restored;

    expect(session.isExpired.getValue()).toBe(false);
    expect(await session.getAuthorization()).toBe('Bearer token-of-user-1');
});

test('an account request carries the token', async () => {
    const { services, getLastAuthorization } = await createSignedInContext();

    await services.api.GET('/lists');

    expect(getLastAuthorization()).toBe('Bearer token-of-user-1');
});

test('browsing carries no token', async () => {
    const { services, getLastAuthorization } = await createSignedInContext();

    await services.api.GET('/places/{id}/reviews', { params: { path: { id: '1' } } });

    expect(getLastAuthorization()).toBeNull();
});

test('401 responses expire the session once and keep the user', async () => {
    const { services, session, server, user } = await createSignedInContext();
    const onExpired = jest.fn();
    session.onExpired(onExpired);
    server.handle('GET /lists', () => buildErrorResponse(401, 'unauthorized'));

    await Promise.all([services.api.GET('/lists'), services.api.GET('/lists')]);

    expect(onExpired).toHaveBeenCalledTimes(1);
    expect([session.isExpired.getValue(), session.user.getValue()]).toEqual([true, user]);
});

test('a late 401 for the previous account does not expire the current one', async () => {
    const context = await createSignedInContext();
    context.server.handle('GET /lists', async () => {
        await signInTestUser(context, { uid: 'user-2' });
        return buildErrorResponse(401, 'unauthorized');
    });

    await context.services.api.GET('/lists');

    expect(context.session.isExpired.getValue()).toBe(false);
});

test('the token is renewed after a day, and not before', async () => {
    const { session, server, user, clock } = await createSignedInContext();
    server.handle('PUT /auth/sessions/current', () => ({ token: 'renewed', user }));

    await session.synchronize();
    expect(await session.getAuthorization()).toBe('Bearer token-of-user-1');
    clock.now = DAY_MS;
    await session.synchronize();

    expect(await session.getAuthorization()).toBe('Bearer renewed');
});

test('a sign-out made offline is revoked on reconnect, after a restart too', async () => {
    const { session, adapters, fakes, server, getLastAuthorization } =
        await createSignedInContext();
    fakes.network.setValue(OFFLINE);
    await session.signOut();
    const restarted = restartServices(adapters).session;
    await restarted.restored;

    fakes.network.setValue(ONLINE);
    await restarted.synchronize();

    expect(restarted.user.getValue()).toBeNull();
    expect(server.requests.at(-1)?.method).toBe('DELETE');
    expect(getLastAuthorization()).toBe('Bearer token-of-user-1');
});

test('a failing hook cancels the sign-out', async () => {
    const { session, user } = await createSignedInContext();
    session.onBeforeSignOut(() => Promise.reject(new Error('A link is open')));

    await expect(session.signOut()).rejects.toThrow('A link is open');

    expect(session.user.getValue()).toEqual(user);
});

test('a deletion that the server did not confirm keeps the account', async () => {
    const { session, server, user } = await createSignedInContext();
    server.handle('DELETE /me', () => buildErrorResponse(503, 'unavailable'));

    await expect(session.deleteAccount()).rejects.toMatchObject({ status: 503 });

    expect(session.user.getValue()).toEqual(user);
});

test('a new account under the same address reports the old one as deleted', async () => {
    const context = await createSignedInContext();
    const onAccountDeleted = jest.fn();
    context.session.onAccountDeleted(onAccountDeleted);

    await signInTestUser(context, { uid: 'user-2', email: context.user.email });

    expect(onAccountDeleted).toHaveBeenCalledWith('user-1');
});
