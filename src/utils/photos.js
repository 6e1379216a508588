/** Whether a photo is an address on the server, rather than a file on the device. */
export function isUploaded(photo) {
    return photo.startsWith('http');
}

/** The small version of an uploaded photo. A file still on the device has none. */
export function thumbnailOf(url) {
    return isUploaded(url) ? `${url}?size=thumb` : url;
}
