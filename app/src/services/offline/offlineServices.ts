import type { Database } from '../../storage/database';
import type { AccountServices } from '../account/accountServices';
import type { CoreServices } from '../coreServices';
import type { MarkerService } from '../markers/markerService';
import { createOnlineRepository, type MapRepository } from '../repository/mapRepository';

export type OfflineAdapters = object;

export interface OfflineServices {
    repository: MapRepository;
}

export function createOfflineServices(
    dependencies: CoreServices &
        AccountServices &
        OfflineAdapters & { database: Database; markers: MarkerService },
): OfflineServices {
    return { repository: createOnlineRepository(dependencies.api) };
}
