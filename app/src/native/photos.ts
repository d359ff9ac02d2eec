import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
    type ImagePickerAsset,
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import type { PhotoFiles, PickedPhoto } from '../services/account/adapters';

// The server keeps no more than this, so a larger image would only cost signal and battery.
const MAX_SIDE_PX = 2048;
const JPEG_QUALITY = 0.85;

/** Also converts HEIC, which the server cannot decode. */
async function convertToJpeg({ uri }: ImagePickerAsset): Promise<PickedPhoto> {
    const context = ImageManipulator.manipulate(uri);
    // The size is read from the rendered image, which has the EXIF rotation applied.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > MAX_SIDE_PX) {
        context.resize(width > height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
    }
    const resized = await context.renderAsync();
    const jpeg = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    [context, original, resized].forEach((nativeObject) => nativeObject.release());
    return { uri: jpeg.uri, sizeBytes: new File(jpeg.uri).size };
}

export async function pickPhotos(maxCount: number): Promise<PickedPhoto[]> {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: true,
        selectionLimit: maxCount,
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    const photos: PickedPhoto[] = [];
    // One at a time, because a decoded camera image takes up to 200 MB.
    for (const asset of assets ?? []) {
        photos.push(await convertToJpeg(asset));
    }
    return photos;
}

// The path is built on each use, because iOS moves the document directory when the app updates.
function getQueuedFile(id: string): File {
    return new File(Paths.document, 'outbox', `${id}.jpg`);
}

export const photoFiles: PhotoFiles = {
    save: async (id, sourceUri) => {
        new Directory(Paths.document, 'outbox').create({ idempotent: true });
        await new File(sourceUri).copy(getQueuedFile(id));
    },
    getUri: async (id) => {
        const file = getQueuedFile(id);
        return file.exists ? file.uri : null;
    },
    upload: (id, { url, headers, fields, signal, onProgress }) =>
        getQueuedFile(id).upload(url, {
            uploadType: UploadType.MULTIPART,
            fieldName: 'file',
            mimeType: 'image/jpeg',
            parameters: fields,
            headers,
            signal,
            onProgress: ({ bytesSent, totalBytes }) =>
                onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
        }),
    remove: async (id) => {
        const file = getQueuedFile(id);
        if (file.exists) {
            file.delete();
        }
    },
};
