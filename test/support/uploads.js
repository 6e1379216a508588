/** Returns a multipart request body with `contents` (a string or bytes) in its `file` field. */
export function createUploadForm(contents) {
    const form = new FormData();
    form.append('file', new Blob([contents]), 'upload');
    return form;
}
