import type { OfflineAdapters } from '../services/offline/offlineServices';

export function createOfflineAdapters(): OfflineAdapters {
    return {};
}
