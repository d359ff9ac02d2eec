import type { AccountAdapters } from '../../src/services/account/accountServices';

export function createFakeAccountAdapters(): AccountAdapters {
    return {};
}
