import { readData } from '../../api/client';
import { ignoreStatus } from '../../api/ignoreStatus';
import type { PlaceDetail, Schemas } from '../../api/types';
import type { Database } from '../../storage/database';
import {
    deleteSavedList,
    deleteSavedLists,
    type SavedList,
    selectSavedLists,
    storeSavedList,
} from '../../storage/savedLists';
import type { Session } from '../account/session';
import type { CoreServices } from '../coreServices';
import { createObservable, type Observable } from '../observable';

export type { SavedList };
export type SavedItem = Schemas['ListItemOutput'];
export type ItemKey = Pick<SavedItem, 'itemType' | 'itemId'>;

export const MAX_LIST_NAME_LENGTH = 60;

/** The server holds the lists, and SQLite a copy for reading offline. Changes need the network. */
export interface ListService {
    /** The current user's lists, newest first. */
    lists: Observable<readonly SavedList[]>;
    /** Downloads the lists that have changed. */
    refreshLists(): Promise<void>;
    /** Downloads one list, for the current details of its records. */
    refreshList(id: string): Promise<void>;
    /** Repeating `id` after a lost response creates no second list. */
    createList(id: string, name: string): Promise<void>;
    renameList(id: string, name: string): Promise<void>;
    deleteList(id: string): Promise<void>;
    addItem(id: string, item: ItemKey & { addedAt?: string }): Promise<void>;
    removeItem(id: string, item: ItemKey): Promise<void>;
    findSavedPlace(placeId: string): PlaceDetail | null;
}

export function containsItem(list: SavedList, { itemType, itemId }: ItemKey): boolean {
    return list.items.some((item) => item.itemType === itemType && item.itemId === itemId);
}

export function createListService({
    api,
    database,
    session,
}: CoreServices & { database: Database; session: Session }): ListService {
    const lists = createObservable<readonly SavedList[]>([]);
    let loadedUid: string | undefined;
    let queueTail: Promise<unknown> = Promise.resolve();

    const getUid = (): string | undefined => session.user.getValue()?.uid;

    async function loadLists(): Promise<void> {
        const uid = getUid();
        const storedLists = uid ? await selectSavedLists(database, uid) : [];
        if (uid === getUid()) {
            lists.setValue(storedLists);
        }
    }

    /** Runs tasks one at a time, so that an old response never overwrites a newer one. */
    async function enqueue(task: (uid: string) => Promise<void>): Promise<void> {
        await session.restored;
        const uid = getUid();
        const result = queueTail.then(async () => {
            if (uid && uid === getUid()) {
                await task(uid).finally(loadLists);
            }
        });
        queueTail = result.catch(() => undefined);
        return result;
    }

    async function storeList(uid: string, list: SavedList): Promise<void> {
        if (uid === getUid()) {
            await storeSavedList(database, uid, list);
        }
    }

    const storeResponse = (request: () => Promise<SavedList>): Promise<void> =>
        enqueue(async (uid) => storeList(uid, await request()));
    const fetchList = (id: string): Promise<SavedList> =>
        readData(api.GET('/lists/{id}', { params: { path: { id } } }));
    const buildItemParams = (id: string, { itemType, itemId }: ItemKey) =>
        ({ path: { id, item_type: itemType, item_id: itemId } }) as const;

    async function downloadChanges(uid: string): Promise<void> {
        const { items: summaries } = await readData(api.GET('/lists'));
        const storedLists = await selectSavedLists(database, uid);
        for (const { id } of storedLists) {
            if (!summaries.some((summary) => summary.id === id)) {
                await deleteSavedList(database, id);
            }
        }
        for (const { id, updatedAt } of summaries) {
            const storedAt = storedLists.find((list) => list.id === id)?.updatedAt;
            if (!storedAt || Date.parse(storedAt) !== Date.parse(updatedAt)) {
                await storeList(uid, await fetchList(id));
            }
        }
    }

    session.user.subscribe((user) => {
        if (user?.uid !== loadedUid) {
            loadedUid = user?.uid;
            lists.setValue([]);
            void loadLists().catch(console.warn);
        }
    });
    session.onAccountDeleted((uid) => deleteSavedLists(database, uid));

    return {
        lists,
        refreshLists: () => enqueue(downloadChanges),
        refreshList: (id) => storeResponse(() => fetchList(id)),
        createList: (id, name) =>
            storeResponse(() => readData(api.POST('/lists', { body: { id, name } }))),
        renameList: (id, name) =>
            storeResponse(() =>
                readData(api.PATCH('/lists/{id}', { params: { path: { id } }, body: { name } })),
            ),
        deleteList: (id) =>
            enqueue(async () => {
                const request = api.DELETE('/lists/{id}', { params: { path: { id } } });
                await readData(request).catch(ignoreStatus(404));
                await deleteSavedList(database, id);
            }),
        addItem: (id, item) =>
            storeResponse(() =>
                readData(
                    api.PUT('/lists/{id}/items/{item_type}/{item_id}', {
                        params: buildItemParams(id, item),
                        body: { addedAt: item.addedAt },
                    }),
                ),
            ),
        removeItem: (id, item) =>
            storeResponse(() =>
                readData(
                    api.DELETE('/lists/{id}/items/{item_type}/{item_id}', {
                        params: buildItemParams(id, item),
                    }),
                ),
            ),
        findSavedPlace: (placeId) =>
            lists
                .getValue()
                .flatMap(({ items }) => items.map(({ record }) => record))
                .find(
                    (record): record is PlaceDetail =>
                        'category' in record && record.id === placeId,
                ) ?? null,
    };
}
