import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createTestServices } from '../../../test/createTestServices';
import { buildErrorResponse } from '../../../test/fakes/server';
import { buildPlace } from '../../../test/records';
import { renderScreen } from '../../../test/renderScreen';
import { signInTestUser } from '../../../test/signIn';

const TIME = '2026-11-03T10:00:00Z';
const REVIEW = {
    id: 'review-1',
    authorUid: 'user-1',
    authorName: null,
    stars: 4,
    text: 'Dry firewood.',
    status: 'visible',
    createdAt: TIME,
    updatedAt: TIME,
};
const LIST = { id: 'list-1', name: 'Lapland', createdAt: TIME, updatedAt: TIME, items: [] };

const respondEmpty = () => new Response(null, { status: 204 });

async function pressButton(name: string) {
    const button = await screen.findByRole('button', { name });
    // A handler's promise is not awaited: it can be waiting for a confirmation.
    await act(async () => void fireEvent.press(button));
}

function createContextWithReview() {
    const context = createTestServices();
    const page = { items: [REVIEW], totalCount: 1, nextCursor: null, starCounts: [0, 0, 0, 1, 0] };
    context.server.handle('GET /places/1', () => buildPlace());
    context.server.handle('GET /places/1/reviews', () => page);
    context.server.handle('GET /places/1/review', () => REVIEW);
    return context;
}

async function renderList() {
    const context = createTestServices();
    context.server.handle('GET /lists', () => ({ items: [LIST] }));
    context.server.handle('GET /lists/list-1', () => LIST);
    await signInTestUser(context);
    await context.services.savedLists.refreshLists();
    const navigation = await renderScreen(context.services, 'List', { listId: LIST.id });
    return { ...context, navigation };
}

test('a failure to send the code is shown and keeps the address', async () => {
    const { services, server } = createTestServices();
    server.handle('POST /auth/codes', () => buildErrorResponse(502, 'mail_failed'));
    await renderScreen(services, 'SignIn', { reason: 'lists' });

    fireEvent.changeText(screen.getByLabelText('E-mail address'), 'hiker@example.com');
    await pressButton('Send code');

    expect(await screen.findByText(/We could not send the e-mail/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('hiker@example.com')).toBeOnTheScreen();
});

test('a guest can change the language', async () => {
    await renderScreen(createTestServices().services, 'Home', { screen: 'Account' });

    fireEvent.press(screen.getByRole('radio', { name: 'Suomi' }));

    expect(await screen.findByText('Ulkoasu')).toBeOnTheScreen();
});

test('editing a review starts from the posted one', async () => {
    const context = createContextWithReview();
    const saveReview = jest.fn((request: Request) => request.json());
    context.server.handle('PUT /places/1/review', saveReview);
    await signInTestUser(context);
    await renderScreen(context.services, 'PlaceDetail', { placeId: '1' });

    await pressButton('Edit review');
    fireEvent.press(screen.getByRole('radio', { name: '2 stars' }));
    await pressButton('Post review');

    await waitFor(() => expect(saveReview).toHaveBeenCalled());
    expect(await saveReview.mock.results[0].value).toMatchObject({
        stars: 2,
        text: 'Dry firewood.',
    });
});

test('the author deletes a review after confirming', async () => {
    const context = createContextWithReview();
    context.server.handle('DELETE /places/1/review', () => {
        context.server.handle('GET /places/1/review', () => buildErrorResponse(404, 'not_found'));
        return respondEmpty();
    });
    await signInTestUser(context);
    await renderScreen(context.services, 'PlaceDetail', { placeId: '1' });

    await pressButton('Delete review');
    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Write a review' })).toBeOnTheScreen();
});

test('a guest reports a review', async () => {
    const { services, server } = createContextWithReview();
    const storeReport = jest.fn((request: Request) => request.json());
    server.handle('POST /reports', storeReport);
    await renderScreen(services, 'PlaceDetail', { placeId: '1' });

    await pressButton('Report review');
    await pressButton('Send report');

    await waitFor(() => expect(storeReport).toHaveBeenCalled());
    expect(await storeReport.mock.results[0].value).toMatchObject({
        type: 'inappropriate',
        reviewId: 'review-1',
    });
});

test('of six picked photos, five are queued', async () => {
    const context = createContextWithReview();
    const { pickPhotos, photoFiles } = context.fakes;
    pickPhotos.mockResolvedValue(Array(6).fill({ uri: 'file:///photo.jpg', sizeBytes: 1000 }));
    photoFiles.upload.mockRejectedValue(new Error('Connection lost'));
    await signInTestUser(context);
    await renderScreen(context.services, 'PlaceDetail', { placeId: '1' });

    await pressButton('Add photo');

    expect(await screen.findByText(/You can add 5 photos at a time/)).toBeOnTheScreen();
    expect(context.services.outbox.items.getValue()).toHaveLength(5);
});

test('a list is renamed', async () => {
    const { server } = await renderList();
    server.handle('PATCH /lists/list-1', async (request) => ({
        ...LIST,
        ...(await request.json()),
    }));

    await pressButton('Rename list');
    fireEvent.changeText(screen.getByLabelText('List name'), 'Kainuu');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Kainuu' })).toBeOnTheScreen();
});

test('deleting a list closes its screen', async () => {
    const { server, navigation } = await renderList();
    server.handle('DELETE /lists/list-1', respondEmpty);

    await pressButton('Delete list');
    await pressButton('Delete');

    await waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Map'));
});
