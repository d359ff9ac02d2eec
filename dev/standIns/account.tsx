import type { AccountAdapters } from '@tuvalle/app/src/services/account/adapters';

import type { DeviceStandIn } from './device';
import { createPhotoFiles, pickPhotos } from './photos';
import type { StandIn } from './standIn';

export type AccountStandIn = StandIn<AccountAdapters>;

export function createAccountStandIn(device: DeviceStandIn): AccountStandIn {
    return {
        adapters: {
            secureStorage: {
                getItem: async (key) => localStorage.getItem(`secure-${key}`),
                setItem: async (key, value) => localStorage.setItem(`secure-${key}`, value),
                removeItem: async (key) => localStorage.removeItem(`secure-${key}`),
            },
            pickPhotos,
            photoFiles: createPhotoFiles(device.adapters.fetch),
        },
        Controls: () => <p>Any address at example.com signs in with the code 123456.</p>,
    };
}
