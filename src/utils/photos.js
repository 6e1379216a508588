/** The small version of an uploaded photo. A file still on the device has none. */
export function thumbnailOf(url) {
    return url.startsWith('http') ? `${url}?size=thumb` : url;
}
