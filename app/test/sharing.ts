import type { Schemas } from '../src/api/types';
import { createTestServices } from './createTestServices';
import { signInTestUser } from './signIn';

export const POSITION = { lat: 68.33, lon: 27.33 };

/** A signed-in phone, and a server whose share tokens are `token-1`, `token-2` and so on. */
export async function setUpSharing() {
    const context = createTestServices();
    const { server, fakes, services } = context;
    const activeShares = new Map<string, Schemas['OwnedShare']>();
    const uploads: ({ token: string } & Schemas['SharePositionInput'])[] = [];
    let shareCount = 0;

    function addServerShare(label: string | null) {
        shareCount += 1;
        const token = `token-${shareCount}`;
        activeShares.set(token, {
            token,
            url: `https://tuvalle.example/s/${token}`,
            label,
            startedAt: new Date().toISOString(),
            expiresAt: null,
            lastAt: null,
        });
        server.handle(`PUT /shares/${token}/position`, async (request) => {
            uploads.push({ token, ...(await request.json()) });
            return new Response(null, { status: 204 });
        });
        server.handle(`DELETE /shares/${token}`, () => {
            activeShares.delete(token);
            return new Response(null, { status: 204 });
        });
        return activeShares.get(token);
    }

    server.handle('POST /shares', async (request) =>
        addServerShare((await request.json()).label || null),
    );
    server.handle('GET /shares', () => ({ items: [...activeShares.values()] }));
    await signInTestUser(context);
    await services.sharing.restored;

    return {
        ...context,
        activeShares,
        uploads,
        addServerShare,
        setOnline: (isOnline: boolean) => fakes.network.setValue({ isOnline, isMetered: false }),
    };
}
