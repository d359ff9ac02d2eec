import * as SecureStore from 'expo-secure-store';

import type { AccountAdapters } from '../services/account/adapters';
import { photoFiles, pickPhotos } from './photos';

// The default class cannot be read while an iPhone is locked, which is when sharing uploads.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function createAccountAdapters(): AccountAdapters {
    return {
        secureStorage: {
            getItem: (key) => SecureStore.getItemAsync(key, KEYCHAIN_OPTIONS),
            setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
            removeItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
        },
        pickPhotos,
        photoFiles,
    };
}
