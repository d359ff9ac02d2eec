import type { Database } from '../../storage/database';
import type { AccountServices } from '../account/accountServices';
import type { CoreServices } from '../coreServices';
import type { MarkerService } from '../markers/markerService';
import { createOnlineRepository, type MapRepository } from '../repository/mapRepository';
import { createPhoneRepository } from '../repository/phoneRepository';
import { createStoredSource } from '../repository/storedSource';
import { createAreaRegistry } from './areaRegistry';
import { createOfflineAreas, type OfflineAreas } from './offlineAreas';
import type { TilePacks } from './tilePacks';

export interface OfflineAdapters {
    tilePacks: TilePacks;
    getFreeDiskBytes: () => number;
    /** A locked phone suspends the app, and its download with it. */
    setScreenKeptAwake: (isKeptAwake: boolean) => void;
}

export interface OfflineDependencies extends CoreServices, AccountServices, OfflineAdapters {
    database: Database;
    markers: MarkerService;
}

export interface OfflineServices {
    repository: MapRepository;
    offlineAreas: OfflineAreas;
}

export function createOfflineServices(dependencies: OfflineDependencies): OfflineServices {
    const { api, database, network, savedLists } = dependencies;
    const registry = createAreaRegistry(database);
    const storedSource = createStoredSource({
        database,
        findSavedPlace: (id) => savedLists.findSavedPlace(id),
        getAreaBounds: async () => {
            await registry.restored;
            return registry.areas
                .getValue()
                .filter(({ content }) => content !== null)
                .map(({ bounds }) => bounds);
        },
    });
    return {
        repository: createPhoneRepository(createOnlineRepository(api), storedSource, network),
        offlineAreas: createOfflineAreas(dependencies, registry),
    };
}
