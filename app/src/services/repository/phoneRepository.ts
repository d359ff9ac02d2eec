import type { NetworkState } from '../coreServices';
import type { Observable } from '../observable';
import {
    type MapRepository,
    type MapSource,
    recoverFromStorage,
    type SourceRead,
} from './mapRepository';
import { NotDownloadedError } from './storedSource';

type RunRead = <Data extends object>(read: SourceRead<Data>) => Promise<Data>;

/** Returns a source that hands each call to `runRead`, which chooses the source that answers. */
function createDelegatingSource(runRead: RunRead): MapSource {
    return {
        getPlace: (...args) => runRead((source) => source.getPlace(...args)),
        getRoute: (...args) => runRead((source) => source.getRoute(...args)),
        listPlaces: (...args) => runRead((source) => source.listPlaces(...args)),
        listRoutes: (...args) => runRead((source) => source.listRoutes(...args)),
        getMarkerRecords: (...args) => runRead((source) => source.getMarkerRecords(...args)),
        getMapShapes: (...args) => runRead((source) => source.getMapShapes(...args)),
    };
}

/** A result is either one record or an object with lists of them. */
function hasRecords(result: object): boolean {
    return (
        'id' in result ||
        Object.values(result).some((list) => Array.isArray(list) && list.length > 0)
    );
}

/** Reads from the API while it answers, and from the offline areas when it does not. */
export function createPhoneRepository(
    online: MapSource,
    stored: MapSource,
    network: Observable<NetworkState>,
): MapRepository {
    async function readStored<Data>(read: SourceRead<Data>): Promise<Data | undefined> {
        let hasFoundRecords = false;
        const observedSource = createDelegatingSource(async (readOnce) => {
            const result = await readOnce(stored);
            hasFoundRecords ||= hasRecords(result);
            return result;
        });
        try {
            const data = await read(observedSource);
            return hasFoundRecords ? data : undefined;
        } catch (error) {
            // The network can still answer, so a storage fault must not fail the query.
            if (!(error instanceof NotDownloadedError)) {
                console.warn(error);
            }
            return undefined;
        }
    }

    const runRead: RunRead = async (read) => {
        if (!network.getValue().isOnline) {
            return read(stored);
        }
        try {
            return await read(online);
        } catch (error) {
            if (!network.getValue().isOnline) {
                return read(stored);
            }
            return recoverFromStorage(repository, read, error);
        }
    };

    const repository = { ...createDelegatingSource(runRead), readStored };
    return repository;
}
