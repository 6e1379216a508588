import sharp from 'sharp';
import { createUploadForm } from './uploads.js';

/** A sharp pipeline for a picture of one colour. */
export const picture = (width = 60, height = 40, background = 'teal') =>
    sharp({ create: { width, height, channels: 3, background } });

/** Uploads these bytes, or else a small JPEG, and returns the photo's address. */
export async function uploadPhoto(person, bytes) {
    const form = createUploadForm(bytes ?? (await picture().jpeg().toBuffer()));
    return (await person.post('/uploads', form)).url;
}

export const photoStatus = async (url) => (await fetch(url, { method: 'HEAD' })).status;

/** A served photo's `bytes`, and its metadata as sharp reads it. */
export async function downloadPhoto(url) {
    const bytes = Buffer.from(await (await fetch(url)).arrayBuffer());
    return { bytes, ...(await sharp(bytes).metadata()) };
}
