import type { Middleware } from 'openapi-fetch';

// Browsing, search and directions are never linked to a user, so they carry no token.
const ACCOUNT_PATH =
    /^\/(me|lists|offline-areas|shares|photos|auth\/sessions\/current|places\/\{id\}\/review)(\/|$)/;

export interface Credentials {
    /** Returns the current user's `Authorization` header, or null without a valid session. */
    getAuthorization(): Promise<string | null>;
    /** Marks the session expired, if `authorization` is still its header. */
    handleUnauthorized(authorization: string | null): Promise<void>;
}

export function createAuthenticationMiddleware(credentials: Credentials): Middleware {
    return {
        onRequest: async ({ request, schemaPath }) => {
            if (ACCOUNT_PATH.test(schemaPath) && !request.headers.has('Authorization')) {
                const authorization = await credentials.getAuthorization();
                if (authorization) {
                    request.headers.set('Authorization', authorization);
                }
            }
        },
        onResponse: async ({ request, response }) => {
            if (response.status === 401) {
                await credentials.handleUnauthorized(request.headers.get('Authorization'));
            }
        },
    };
}
