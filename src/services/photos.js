import { upload } from './upload';

/** Resolves to the photo's address. */
export async function uploadPhoto(part, onProgress) {
    const { url } = await upload('/uploads', part, onProgress);
    return url;
}
