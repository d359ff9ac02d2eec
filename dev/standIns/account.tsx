import type { AccountAdapters } from '@tuvalle/app/src/services/account/accountServices';

import type { DeviceStandIn } from './device';
import type { StandIn } from './standIn';

export type AccountStandIn = StandIn<AccountAdapters>;

export function createAccountStandIn(_device: DeviceStandIn): AccountStandIn {
    return { adapters: {}, Controls: () => null };
}
