import type { User } from '../src/services/account/session';
import type { Services } from '../src/services/services';
import type { createFakeServer } from './fakes/server';

interface TestContext {
    services: Services;
    server: ReturnType<typeof createFakeServer>;
}

/** Signs in through the session service. The user's token is `token-of-<uid>`. */
export async function signInTestUser(
    { services, server }: TestContext,
    { uid = 'user-1', ...overrides }: Partial<User> = {},
): Promise<User> {
    const user: User = {
        uid,
        email: `${uid}@example.com`,
        displayName: null,
        language: 'en',
        createdAt: '2026-06-01T10:00:00Z',
        ...overrides,
    };
    const grant = { token: `token-of-${uid}`, user };
    const respondEmpty = () => new Response(null, { status: 204 });
    server.handle('POST /auth/sessions', () => grant);
    server.handle('PUT /auth/sessions/current', () => grant);
    server.handle('DELETE /auth/sessions/current', respondEmpty);
    server.handle('DELETE /me', respondEmpty);
    await services.session.signIn(user.email, '123456');
    return user;
}
