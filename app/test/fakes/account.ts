import type { PhotoUpload, PickedPhoto } from '../../src/services/account/adapters';

export function createFakeAccountAdapters() {
    const secrets = new Map<string, string>();
    const uris = new Map<string, string>();
    const photoFiles = {
        uris,
        save: async (id: string, sourceUri: string) => void uris.set(id, sourceUri),
        getUri: async (id: string) => uris.get(id) ?? null,
        upload: jest.fn(async (_id: string, _upload: PhotoUpload) => ({ status: 201, body: '{}' })),
        remove: async (id: string) => void uris.delete(id),
    };
    return {
        secureStorage: {
            secrets,
            getItem: async (key: string) => secrets.get(key) ?? null,
            setItem: async (key: string, value: string) => void secrets.set(key, value),
            removeItem: async (key: string) => void secrets.delete(key),
        },
        pickPhotos: jest.fn(async (_maxCount: number): Promise<PickedPhoto[]> => []),
        photoFiles,
    };
}
