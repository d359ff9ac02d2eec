import { createTestServices, restartServices } from '../../../test/createTestServices';
import { buildErrorResponse } from '../../../test/fakes/server';
import { signInTestUser } from '../../../test/signIn';

const PLACE = { id: '1', name: 'Niittylahden laavu' };
const REVIEW = { kind: 'review', place: PLACE, stars: 4, text: 'Dry firewood.' } as const;
const REPORT = { kind: 'report', place: PLACE, report: { type: 'closed', placeId: '1' } } as const;
const PHOTO = { uri: 'file:///cache/photo.jpg', sizeBytes: 1000 };
const PUT_REVIEW = 'PUT /places/1/review';

/** A signed-in phone without a network. */
async function createOfflineContext() {
    const context = createTestServices();
    const { server, fakes, services } = context;
    await signInTestUser(context);
    fakes.network.setValue({ isOnline: false, isMetered: false });
    await services.outbox.flush();
    server.handle(PUT_REVIEW, () => ({}));
    server.handle('POST /reports', () => ({}));
    return {
        ...context,
        outbox: services.outbox,
        /** Does not wait for the flush that reconnecting starts. */
        reconnect: () => fakes.network.setValue({ isOnline: true, isMetered: false }),
        readSentReviews: () =>
            Promise.all(
                server.requests
                    .filter(({ url }) => url.endsWith('/review'))
                    .map((request) => request.clone().json()),
            ),
    };
}

test('reconnecting sends a queued review under its id', async () => {
    const { outbox, reconnect, readSentReviews } = await createOfflineContext();
    const id = await outbox.enqueue(REVIEW);
    await outbox.flush();
    const delivery = new Promise((resolve) => outbox.onDelivered(resolve));

    reconnect();
    await delivery;

    expect(await readSentReviews()).toEqual([{ id, stars: 4, text: 'Dry firewood.' }]);
});

test('racing flushes send an item once', async () => {
    const { outbox, server, reconnect, readSentReviews } = await createOfflineContext();
    const laterFlushes: Promise<void>[] = [];
    server.handle(PUT_REVIEW, () => laterFlushes.push(outbox.flush()));
    await outbox.enqueue(REVIEW);

    reconnect();
    await Promise.all([outbox.flush(), outbox.flush()]);
    await Promise.all(laterFlushes);

    expect(await readSentReviews()).toHaveLength(1);
    expect(outbox.items.getValue()).toEqual([]);
});

test('after a lost response and a restart, the item is sent under the same id', async () => {
    const { outbox, adapters, server, reconnect, readSentReviews } = await createOfflineContext();
    const id = await outbox.enqueue(REVIEW);
    server.handle(PUT_REVIEW, () => Promise.reject(new TypeError('Connection lost')));
    reconnect();
    await outbox.flush();
    const lostCount = (await readSentReviews()).length;

    server.handle(PUT_REVIEW, () => ({}));
    await restartServices(adapters).outbox.flush();

    expect((await readSentReviews()).map((body) => body.id)).toEqual(Array(lostCount + 1).fill(id));
});

test('an edit replaces the queued review', async () => {
    const { outbox, reconnect, readSentReviews } = await createOfflineContext();
    await outbox.enqueue(REVIEW);
    await outbox.enqueue({ ...REVIEW, stars: 2 });

    reconnect();
    await outbox.flush();

    expect(await readSentReviews()).toMatchObject([{ stars: 2 }]);
});

test('an edit made while the review is being sent follows it', async () => {
    const { outbox, server, reconnect, readSentReviews } = await createOfflineContext();
    await outbox.enqueue(REVIEW);
    server.handle(PUT_REVIEW, () => {
        server.handle(PUT_REVIEW, () => ({}));
        return outbox.enqueue({ ...REVIEW, stars: 2 });
    });

    reconnect();
    await outbox.flush();

    expect(await readSentReviews()).toMatchObject([{ stars: 4 }, { stars: 2 }]);
});

test.each([
    [404, 'not_found', 'not_found'],
    [429, 'rate_limited', null],
    [503, 'unavailable', null],
])(
    'an item answered with %i stays and does not block the next',
    async (status, code, errorCode) => {
        const { outbox, server, reconnect } = await createOfflineContext();
        server.handle(PUT_REVIEW, () => buildErrorResponse(status, code));
        const id = await outbox.enqueue(REVIEW);
        await outbox.enqueue(REPORT);

        reconnect();
        await outbox.flush();

        expect(outbox.items.getValue()).toMatchObject([{ id, errorCode }]);
    },
);

test('an item answered with 401 is sent after the next sign-in', async () => {
    const context = await createOfflineContext();
    const { outbox, server } = context;
    server.handle(PUT_REVIEW, () => buildErrorResponse(401, 'unauthorized'));
    await outbox.enqueue(REVIEW);
    context.reconnect();
    await outbox.flush();
    expect(outbox.items.getValue()).toMatchObject([{ errorCode: null }]);

    server.handle(PUT_REVIEW, () => ({}));
    await signInTestUser(context);
    await outbox.flush();

    expect(outbox.items.getValue()).toEqual([]);
});

test("a second account neither sees nor sends the first one's queue", async () => {
    const context = await createOfflineContext();
    const { outbox, services } = context;
    await outbox.enqueue(REVIEW);
    await services.session.signOut();
    context.reconnect();

    await signInTestUser(context, { uid: 'user-2' });
    await outbox.flush();
    expect([outbox.items.getValue(), await context.readSentReviews()]).toEqual([[], []]);

    await signInTestUser(context, { uid: 'user-1' });
    await outbox.flush();
    expect(await context.readSentReviews()).toHaveLength(1);
});

test("a guest's report stays anonymous when someone has signed in since", async () => {
    const context = await createOfflineContext();
    const { outbox, server, services } = context;
    await services.session.signOut();
    await outbox.enqueue(REPORT);
    server.handle('POST /reports', () => buildErrorResponse(503, 'unavailable'));
    context.reconnect();

    await signInTestUser(context);
    await outbox.flush();

    const reports = server.requests.filter(({ url }) => url.endsWith('/reports'));
    expect(reports.at(-1)?.headers.get('Authorization')).toBeNull();
});

test('a photo is uploaded from its own copy, which is then deleted', async () => {
    const { outbox, fakes, reconnect } = await createOfflineContext();
    await outbox.enqueuePhotos(PLACE, [PHOTO]);
    const [id] = fakes.photoFiles.uris.keys();

    reconnect();
    await outbox.flush();

    expect(fakes.photoFiles.upload.mock.calls).toMatchObject([
        [
            id,
            {
                url: 'https://tuvalle.example/places/1/photos',
                headers: { Authorization: 'Bearer token-of-user-1' },
                fields: { id },
            },
        ],
    ]);
    expect(fakes.photoFiles.uris.size).toBe(0);
});

test('a photo that cannot get through does not hold back a later review', async () => {
    const { outbox, fakes, reconnect } = await createOfflineContext();
    fakes.photoFiles.upload.mockRejectedValue(new Error('Connection lost'));
    await outbox.enqueuePhotos(PLACE, [PHOTO]);
    await outbox.enqueue(REVIEW);

    reconnect();
    await outbox.flush();

    expect(outbox.items.getValue()).toMatchObject([{ submission: { kind: 'photo' } }]);
});

test('a photo whose copy is gone says so', async () => {
    const { outbox, fakes, reconnect } = await createOfflineContext();
    await outbox.enqueuePhotos(PLACE, [PHOTO]);
    fakes.photoFiles.uris.clear();

    reconnect();
    await outbox.flush();

    expect(outbox.items.getValue()).toMatchObject([{ errorCode: 'photo_missing' }]);
});

test('deleting the account deletes its queued photos', async () => {
    const { outbox, services, fakes, reconnect } = await createOfflineContext();
    fakes.photoFiles.upload.mockRejectedValue(new Error('Connection lost'));
    await outbox.enqueuePhotos(PLACE, [PHOTO]);
    reconnect();

    await services.session.deleteAccount();

    expect(fakes.photoFiles.uris.size).toBe(0);
    expect(await services.database.selectAll('SELECT id FROM outbox')).toEqual([]);
});

test('a hook runs before the first item is sent', async () => {
    const { outbox, reconnect, readSentReviews } = await createOfflineContext();
    const sentCounts: number[] = [];
    outbox.onBeforeFlush(async () => sentCounts.push((await readSentReviews()).length));
    await outbox.enqueue(REVIEW);

    reconnect();
    await outbox.flush();

    expect(sentCounts[0]).toBe(0);
});
