import { createDatabase, type Database, type SqlConnection } from '../storage/database';
import { createSqlKeyValueStore } from '../storage/keyValues';
import { createMarkerTileCache } from '../storage/markerTiles';
import {
    type AccountAdapters,
    type AccountServices,
    createAccountServices,
} from './account/accountServices';
import { type CoreAdapters, createCoreServices } from './coreServices';
import { createDirectionsService } from './directions/directionsService';
import type { GuestServices } from './guestServices';
import { createMarkerService } from './markers/markerService';
import {
    createOfflineServices,
    type OfflineAdapters,
    type OfflineServices,
} from './offline/offlineServices';
import { createSharingServices, type SharingServices } from './sharing/sharingServices';
import {
    createTrackingServices,
    type TrackingAdapters,
    type TrackingServices,
} from './tracking/trackingServices';

/** Everything that touches the device. An entry point hands these in. */
export interface Adapters extends CoreAdapters, AccountAdapters, TrackingAdapters, OfflineAdapters {
    openDatabase(): Promise<SqlConnection>;
}

export interface Services
    extends
        Adapters,
        GuestServices,
        AccountServices,
        TrackingServices,
        SharingServices,
        OfflineServices {
    database: Database;
}

/** Builds the services without React, so that the background location task can use them too. */
export function createServices(adapters: Adapters): Services {
    const database = createDatabase(adapters.openDatabase);
    const core = {
        ...adapters,
        ...createCoreServices(adapters, createSqlKeyValueStore(database)),
        database,
    };
    const markers = createMarkerService(core, createMarkerTileCache(database));
    const account = createAccountServices(core);
    const tracking = createTrackingServices(core);
    return {
        ...core,
        ...account,
        ...tracking,
        ...createSharingServices({ ...core, ...account, ...tracking }),
        ...createOfflineServices({ ...core, ...account, markers }),
        markers,
        directions: createDirectionsService(core.api),
    };
}
