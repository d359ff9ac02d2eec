import { createCoreServices } from '@tuvalle/app/src/services/coreServices';
import { createDirectionsService } from '@tuvalle/app/src/services/directions/directionsService';
import type { GuestServices } from '@tuvalle/app/src/services/guestServices';
import { createMarkerService } from '@tuvalle/app/src/services/markers/markerService';
import { createDirectReportService } from '@tuvalle/app/src/services/reports/reportService';
import { createOnlineRepository } from '@tuvalle/app/src/services/repository/mapRepository';
import type { KeyValueStore } from '@tuvalle/app/src/storage/keyValues';
import { restoreState } from '@tuvalle/app/src/store/store';

import { createBrowserAdapters } from './browserAdapters';
import { parseViewAddress } from './viewAddress';

const localKeyValues: KeyValueStore = {
    getItem: async (key) => localStorage.getItem(key),
    setItem: async (key, value) => localStorage.setItem(key, value),
    removeItem: async (key) => localStorage.removeItem(key),
};

export function createWebServices(): GuestServices {
    const core = createCoreServices(createBrowserAdapters(location.origin), localKeyValues);
    const addressedView = parseViewAddress(new URLSearchParams(location.search));
    return {
        ...core,
        // A view in the address replaces the one that this browser remembers.
        storeRestored: core.storeRestored.then(
            () => void core.store.dispatch(restoreState(addressedView ?? {})),
        ),
        markers: createMarkerService(core, null),
        repository: createOnlineRepository(core.api),
        directions: createDirectionsService(core.api),
        reports: createDirectReportService(core.api),
    };
}
