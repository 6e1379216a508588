// A form holds each photo as a string: its address once it is saved, and until then the name of a
// file on the device. This follows each such file from the picker to the server.
import { noop } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import { isUploaded } from '../utils/photos';
import { ApiError } from './ApiError';
import { deleteFile, keepFile, listFiles, openFile } from './device/photoFiles';
import { shrinkPhoto } from './device/photoLibrary';
import { uploadPhoto } from './photos';

// Forms that were abandoned leave their files behind, so the oldest go.
const MAX_FILES = 40;
const UNREADABLE = {
    code: 'unreadable',
    message: "A photo can't be read. Remove it and choose another.",
};

const uploads = new Map();
const listeners = new Set();
let lastInLine = Promise.resolve();

/** @returns {{ uri?: string, progress?: number, url?: string, error?: ApiError } | undefined} */
export const uploadOf = (name) => uploads.get(name);

export function watchUploads(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

function update(name, changes) {
    uploads.set(name, { ...uploads.get(name), ...changes });
    listeners.forEach((listener) => listener());
}

export function discardPhotos(photos) {
    return Promise.allSettled(photos.filter((photo) => !isUploaded(photo)).map(deleteFile));
}

/** For signing out: the picked files, and the copies of the photos that were shown. */
export async function discardAllPhotos() {
    await lastInLine;
    uploads.clear();
    await Promise.all([listFiles().then(discardPhotos), Image.clearDiskCache()]);
}

async function send(name, kept) {
    try {
        await kept;
        const { uri, part } = await openFile(name);
        update(name, { uri });
        const url = await uploadPhoto(part, (progress) => update(name, { progress }));
        update(name, { url });
        return url;
    } catch (cause) {
        const error = new ApiError(
            cause instanceof ApiError
                ? { ...cause, message: `A photo didn't upload. ${cause.message}` }
                : UNREADABLE,
        );
        update(name, { error, sending: null });
        throw error;
    }
}

function startSending(name, kept) {
    const sending = send(name, kept);
    update(name, { sending, progress: 0, url: null, error: null });
    return sending;
}

/** Resolves to a photo's address, uploading it unless that is done or under way. */
export async function addressOf(photo) {
    return isUploaded(photo) ? photo : (uploadOf(photo)?.sending ?? startSending(photo));
}

/** Starts to shrink, keep and upload a file from the picker, and gives its name at once. */
export function adoptPhoto(uri) {
    const name = `${Date.now()}-${randomUUID()}.jpg`;
    // One at a time: a camera's photo can take 200 MB once decoded.
    const kept = lastInLine.then(async () => {
        await keepFile(name, await shrinkPhoto(uri));
        await discardPhotos((await listFiles()).sort().slice(0, -MAX_FILES));
    });
    lastInLine = kept.catch(noop);
    startSending(name, kept).catch(noop);
    return name;
}

async function withAddresses(fields) {
    const { photoUrl, photoUrls } = fields;
    return {
        ...fields,
        ...(photoUrl && { photoUrl: await addressOf(photoUrl) }),
        ...(photoUrls && { photoUrls: await Promise.all(photoUrls.map(addressOf)) }),
    };
}

/** Wraps `save(fields)`, so that it gets addresses in `photoUrl` or `photoUrls`. */
export function withUploadedPhotos(save) {
    return async (fields) => {
        const picked = (fields.photoUrls ?? [fields.photoUrl]).filter(
            (photo) => photo && !isUploaded(photo),
        );
        const attempt = async () => save(await withAddresses(fields));
        const saved = await attempt().catch((error) => {
            // The server keeps an upload for only a day.
            const expired =
                picked.length > 0 && (error.fields?.photoUrl || error.fields?.photoUrls);
            if (!expired) throw error;
            picked.forEach((name) => update(name, { sending: null }));
            return attempt();
        });
        discardPhotos(picked);
        return saved;
    };
}
