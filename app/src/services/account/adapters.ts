/** The keychain on iOS and the keystore on Android. A read can fail while the phone is locked. */
export interface SecureStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

/** A JPEG in the cache, which the system may purge at any time. */
export interface PickedPhoto {
    uri: string;
    sizeBytes: number;
}

export interface PhotoUpload {
    url: string;
    headers: Record<string, string>;
    fields: Record<string, string>;
    signal: AbortSignal;
    onProgress: (fraction: number) => void;
}

/** Durable copies of queued photos, by the id of their outbox item. */
export interface PhotoFiles {
    save(id: string, sourceUri: string): Promise<void>;
    /** Returns null when there is no such file. */
    getUri(id: string): Promise<string | null>;
    /** Posts the file as the multipart field `file`. Resolves for any HTTP status. */
    upload(id: string, upload: PhotoUpload): Promise<{ status: number; body: string }>;
    remove(id: string): Promise<void>;
}

export interface AccountAdapters {
    secureStorage: SecureStorage;
    /** Resolves to no photos when the user cancels. */
    pickPhotos(maxCount: number): Promise<PickedPhoto[]>;
    photoFiles: PhotoFiles;
}
