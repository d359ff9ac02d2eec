import type { OfflineAdapters } from '../../src/services/offline/offlineServices';

export function createFakeOfflineAdapters(): OfflineAdapters {
    return {};
}
