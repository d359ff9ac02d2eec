import { InfiniteQueryObserver, QueryClient, QueryObserver } from '@tanstack/react-query';

import { buildErrorResponse } from '../../test/fakes/server';
import { createOfflineScenario } from '../../test/offlineScenario';
import { buildPlace } from '../../test/records';
import type { SourceRead } from '../services/repository/mapRepository';
import { readStoredFirst } from './mapQueries';

let phone: Awaited<ReturnType<typeof createOfflineScenario>>;
beforeEach(async () => {
    phone = await createOfflineScenario();
    await phone.downloadArea();
});
afterEach(() => jest.useRealTimers());

const neverRespond = () => new Promise(() => undefined);

function observeQuery<Data>(read: SourceRead<Data>) {
    const observer = new QueryObserver(new QueryClient(), {
        queryKey: ['test'],
        queryFn: (context) => readStoredFirst(phone.services.repository, context, read),
        retry: false,
    });
    observer.subscribe(() => undefined);
    return observer;
}

test('a silent connection shows the stored place, and a late answer replaces it', async () => {
    let respond = (_place: object) => {};
    phone.server.handle('GET /places/1', () => new Promise((resolve) => (respond = resolve)));
    const observer = observeQuery((source) => source.getPlace('1'));

    await jest.advanceTimersByTimeAsync(300);
    expect(observer.getCurrentResult().data?.name).toBe('Niittylahden laavu');
    respond(buildPlace({ name: 'Uusi laavu' }));

    expect((await observer.refetch({ cancelRefetch: false })).data?.name).toBe('Uusi laavu');
});

test('a silent connection shows the first stored page of a list', async () => {
    phone.server.handle('GET /places', neverRespond);
    const observer = new InfiniteQueryObserver(new QueryClient(), {
        queryKey: ['test'],
        queryFn: (context) =>
            readStoredFirst(phone.services.repository, context, (source) => source.listPlaces({})),
        initialPageParam: '0',
        getNextPageParam: ({ nextCursor }) => nextCursor,
    });
    observer.subscribe(() => undefined);

    await jest.advanceTimersByTimeAsync(300);

    expect(observer.getCurrentResult().data?.pages).toMatchObject([{ totalCount: 1 }]);
});

test('a slow search does not claim that there are no results', async () => {
    phone.server.handle('GET /places', neverRespond);
    const observer = observeQuery((source) => source.listPlaces({ q: 'Saana' }));

    await jest.advanceTimersByTimeAsync(300);

    expect(observer.getCurrentResult().isPending).toBe(true);
});

test('a failing server is answered from storage when any part of the read finds records', async () => {
    phone.server.handle('GET /places', () => buildErrorResponse(503, 'unavailable'));
    phone.server.handle('GET /routes', () => buildErrorResponse(503, 'unavailable'));
    const observer = observeQuery((source) =>
        Promise.all([source.listPlaces({ q: 'laavu' }), source.listRoutes({ q: 'laavu' })]),
    );

    const { data } = await observer.refetch({ cancelRefetch: false });

    expect(data).toMatchObject([{ totalCount: 1 }, { totalCount: 0 }]);
});

test('a failing server is an error when nothing is stored', async () => {
    phone.server.handle('GET /places/2', () => buildErrorResponse(503, 'unavailable'));

    await expect(phone.services.repository.getPlace('2')).rejects.toMatchObject({ status: 503 });
});

test('a place that the server has removed is not shown from storage while online', async () => {
    await expect(phone.services.repository.getPlace('1')).rejects.toMatchObject({ status: 404 });
});
