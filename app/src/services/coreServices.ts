import type { ComponentType } from 'react';

import { type ApiClient, createApiClient, type Fetch } from '../api/client';
import { type Language, selectLanguage } from '../domain/language';
import type { KeyValueStore } from '../storage/keyValues';
import { persistStore } from '../store/persistence';
import { type AppStore, createAppStore } from '../store/store';
import { createLifetime, type Lifetime } from './lifetime';
import type { Fix, LocationAdapter, Permission } from './location';
import type { MapViewProps } from './mapView';
import { createObservable, type MutableObservable, type Observable } from './observable';

export interface NetworkState {
    isOnline: boolean;
    /** Mobile data. */
    isMetered: boolean;
}

export type HapticEffect = 'selection' | 'success' | 'warning';

/** What both a phone and a browser provide. */
export interface CoreAdapters {
    /** The server's address, with no trailing slash. It also serves the web map. */
    apiUrl: string;
    fetch: Fetch;
    MapView: ComponentType<MapViewProps>;
    location: LocationAdapter;
    network: Observable<NetworkState>;
    deviceLanguageTags: readonly string[];
    /** Returns milliseconds since the epoch. */
    getTime(): number;
    createUuid(): string;
    playHaptic(effect: HapticEffect): void;
    copyText(text: string): Promise<void>;
    /** Opens the share sheet. A browser without one copies the text instead. */
    shareText(text: string): Promise<'shared' | 'copied'>;
    shareFile(file: { name: string; mimeType: string; text: string }): Promise<void>;
    /** Rejects when no app handles `url`. */
    openUrl(url: string): Promise<void>;
    /** Opens the app's page in the system's settings. Null where there is no such page. */
    openSettings: (() => Promise<void>) | null;
}

export interface CoreServices extends CoreAdapters {
    lifetime: Lifetime;
    api: ApiClient;
    keyValues: KeyValueStore;
    store: AppStore;
    /** Resolves when `store` holds the persisted state. */
    storeRestored: Promise<void>;
    locationPermission: MutableObservable<Permission>;
    /** The newest fix from any source. Check its timestamp before presenting it as current. */
    lastFix: MutableObservable<Fix | null>;
    getLanguage(): Language;
}

export function createCoreServices(adapters: CoreAdapters, keyValues: KeyValueStore): CoreServices {
    const store = createAppStore();
    return {
        ...adapters,
        lifetime: createLifetime(),
        api: createApiClient(adapters.apiUrl, adapters.fetch),
        keyValues,
        store,
        // The map must open with default settings even when the stored ones cannot be read.
        storeRestored: persistStore(store, keyValues).catch(console.warn),
        locationPermission: createObservable<Permission>('undetermined'),
        lastFix: createObservable<Fix | null>(null),
        getLanguage: () =>
            store.getState().preferences.language ?? selectLanguage(adapters.deviceLanguageTags),
    };
}
