import { readData } from '../../api/client';
import { ApiError } from '../../api/errors';
import type { OutboxItem } from '../../domain/submissions';
import type { AccountAdapters, PhotoFiles, PhotoUpload } from '../account/adapters';
import type { CoreServices } from '../coreServices';

// A photo may take minutes on a weak signal, so only an upload that stops advancing is aborted.
const UPLOAD_STALL_TIMEOUT_MS = 45_000;

export interface Delivery {
    item: OutboxItem;
    /** The header of the item's owner. Null for a guest's report. */
    authorization: string | null;
    onProgress: (fraction: number) => void;
}

async function uploadUntilStalled(
    photoFiles: PhotoFiles,
    id: string,
    upload: Omit<PhotoUpload, 'signal'>,
): Promise<Response> {
    const controller = new AbortController();
    const startTimer = (): ReturnType<typeof setTimeout> =>
        setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
    let timer = startTimer();
    try {
        const { status, body } = await photoFiles.upload(id, {
            ...upload,
            signal: controller.signal,
            onProgress: (fraction) => {
                clearTimeout(timer);
                timer = startTimer();
                upload.onProgress(fraction);
            },
        });
        return new Response(body, { status });
    } finally {
        clearTimeout(timer);
    }
}

/** Sends one item. Throws `ApiError` or `NetworkError`. */
export async function deliverItem(
    { api, photoFiles }: Pick<CoreServices & AccountAdapters, 'api' | 'photoFiles'>,
    { item: { id, submission }, authorization, onProgress }: Delivery,
): Promise<unknown> {
    const headers: Record<string, string> = authorization ? { Authorization: authorization } : {};
    if (submission.kind === 'report') {
        return readData(api.POST('/reports', { headers, body: { ...submission.report, id } }));
    }
    const params = { path: { id: submission.place.id } };
    if (submission.kind === 'review') {
        const body = { id, stars: submission.stars, text: submission.text };
        return readData(api.PUT('/places/{id}/review', { params, headers, body }));
    }
    if ((await photoFiles.getUri(id)) === null) {
        throw new ApiError(410, 'photo_missing', `The file of photo ${id} no longer exists`);
    }
    return readData(
        api.POST('/places/{id}/photos', {
            params,
            headers,
            // The adapter streams the file and builds the body, because `fetch` has no progress.
            body: { id, file: '' },
            fetch: ({ url }) =>
                uploadUntilStalled(photoFiles, id, { url, headers, fields: { id }, onProgress }),
        }),
    );
}
