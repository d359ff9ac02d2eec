import { createTestServices } from '../../../test/createTestServices';
import { buildErrorResponse } from '../../../test/fakes/server';
import { buildPlace } from '../../../test/records';
import { signInTestUser } from '../../../test/signIn';
import type { SavedList } from './listService';

const TIME = '2026-11-03T10:00:00Z';
const LIST: SavedList = {
    id: 'list-1',
    name: 'Lapland',
    createdAt: TIME,
    updatedAt: TIME,
    items: [{ itemType: 'place', itemId: '1', addedAt: TIME, record: buildPlace() }],
};

async function createContextWithList() {
    const context = createTestServices();
    const { savedLists } = context.services;
    const setServerLists = (lists: SavedList[]) => {
        context.server.handle('GET /lists', () => ({ items: lists }));
        lists.forEach((list) => context.server.handle(`GET /lists/${list.id}`, () => list));
    };
    await signInTestUser(context);
    setServerLists([LIST]);
    await savedLists.refreshLists();
    return { ...context, savedLists, setServerLists };
}

test('a refresh downloads no list that is unchanged', async () => {
    const { savedLists, server } = await createContextWithList();

    await savedLists.refreshLists();

    expect(server.requests.filter(({ url }) => url.endsWith('/list-1'))).toHaveLength(1);
});

test('a refresh picks up a change made on another device', async () => {
    const { savedLists, setServerLists } = await createContextWithList();
    setServerLists([{ ...LIST, name: 'Kainuu', updatedAt: '2026-11-04T10:00:00Z' }]);

    await savedLists.refreshLists();

    expect(savedLists.lists.getValue()).toMatchObject([{ name: 'Kainuu' }]);
});

test('a refresh drops a list deleted on another device', async () => {
    const { savedLists, setServerLists } = await createContextWithList();
    setServerLists([]);

    await savedLists.refreshLists();

    expect(savedLists.lists.getValue()).toEqual([]);
});

test.each([401, 503])('a refresh answered with %i keeps the stored lists', async (status) => {
    const { savedLists, server } = await createContextWithList();
    server.handle('GET /lists', () => buildErrorResponse(status, 'failure'));

    await expect(savedLists.refreshLists()).rejects.toMatchObject({ status });

    expect(savedLists.lists.getValue()).toEqual([LIST]);
});

test("a second account does not see the first one's lists", async () => {
    const context = await createContextWithList();
    context.server.handle('GET /lists', () => buildErrorResponse(503, 'unavailable'));

    await signInTestUser(context, { uid: 'user-2' });
    await context.savedLists.refreshLists().catch(() => undefined);

    expect(context.savedLists.lists.getValue()).toEqual([]);
});

test('deleting the account deletes its stored lists', async () => {
    const { services } = await createContextWithList();

    await services.session.deleteAccount();

    expect(await services.database.selectAll('SELECT id FROM saved_lists')).toEqual([]);
});
