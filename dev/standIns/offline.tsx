import type { OfflineAdapters } from '@tuvalle/app/src/services/offline/offlineServices';

import type { DeviceStandIn } from './device';
import type { StandIn } from './standIn';

export type OfflineStandIn = StandIn<OfflineAdapters>;

export function createOfflineStandIn(_device: DeviceStandIn): OfflineStandIn {
    return { adapters: {}, Controls: () => null };
}
