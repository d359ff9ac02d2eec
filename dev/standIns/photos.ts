import type { Fetch } from '@tuvalle/app/src/api/client';
import type { PhotoFiles, PickedPhoto } from '@tuvalle/app/src/services/account/adapters';

/** The browser's file dialog. Unlike the phone's picker, it passes files on unconverted. */
export function pickPhotos(): Promise<PickedPhoto[]> {
    const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: true,
    });
    return new Promise((resolve) => {
        input.oncancel = () => resolve([]);
        input.onchange = () =>
            resolve(
                Array.from(input.files ?? [], (file) => ({
                    uri: URL.createObjectURL(file),
                    sizeBytes: file.size,
                })),
            );
        input.click();
    });
}

/** Keeps queued photos in Cache Storage, which survives a reload. */
export function createPhotoFiles(deviceFetch: Fetch): PhotoFiles {
    const openedCache = caches.open('outbox');
    const readFile = async (id: string): Promise<Blob | undefined> =>
        (await (await openedCache).match(`/${id}`))?.blob();
    return {
        save: async (id, sourceUri) => {
            const file = await (await fetch(sourceUri)).blob();
            await (await openedCache).put(`/${id}`, new Response(file));
        },
        getUri: async (id) => {
            const file = await readFile(id);
            return file ? URL.createObjectURL(file) : null;
        },
        upload: async (id, { url, headers, fields, signal, onProgress }) => {
            const body = new FormData();
            Object.entries(fields).forEach(([name, value]) => body.append(name, value));
            body.append('file', (await readFile(id)) ?? '');
            // `fetch` reports no upload progress.
            onProgress(0.5);
            const response = await deviceFetch(
                new Request(url, { method: 'POST', headers, body, signal }),
            );
            onProgress(1);
            return { status: response.status, body: await response.text() };
        },
        remove: async (id) => {
            await (await openedCache).delete(`/${id}`);
        },
    };
}
