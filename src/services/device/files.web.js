const objectUrls = [];

/** A browser downloads the file. */
export async function shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    objectUrls.push(href);
    Object.assign(document.createElement('a'), { href, download: name }).click();
}

export async function forgetSharedFiles() {
    objectUrls.splice(0).forEach((href) => URL.revokeObjectURL(href));
}
