import type { AccountAdapters } from '../services/account/accountServices';

export function createAccountAdapters(): AccountAdapters {
    return {};
}
