import { createApiClient, readData } from './client';

function createClient(response: Response) {
    return createApiClient('https://tuvalle.example', async () => response);
}

test('a response whose body never arrived is a network error', async () => {
    const api = createClient(new Response('', { status: 200 }));

    await expect(readData(api.GET('/dataset'))).rejects.toMatchObject({ code: 'network' });
});

test('a 204 needs no body', async () => {
    const api = createClient(new Response(null, { status: 204 }));

    await expect(readData(api.DELETE('/me'))).resolves.toBeUndefined();
});
