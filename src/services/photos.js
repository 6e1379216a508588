import { client } from './client';

const UPLOAD_TIMEOUT_MS = 90_000;

/**
 * Resolves to the photo's address.
 * @param {(share: number) => void} onProgress From 0 to 1.
 */
export async function uploadPhoto(file, onProgress) {
    const form = new FormData();
    form.append('file', file);
    const { url } = await client.post('/uploads', form, {
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
    });
    return url;
}
