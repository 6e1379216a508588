import { client } from './client';

const UPLOAD_TIMEOUT_MS = 90_000;

/**
 * Posts one file as multipart.
 * @param {(share: number) => void} [onProgress] From 0 to 1.
 */
export function upload(path, part, onProgress) {
    const form = new FormData();
    form.append('file', part);
    return client.post(path, form, {
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    });
}
