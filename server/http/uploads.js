import multipart from '@fastify/multipart';
import { z } from 'zod';
import { invalid, tooLarge } from './errors.js';

const MEGABYTE = 2 ** 20;
const FORM_OVERHEAD_BYTES = 64 * 1024;

/** Spread into the `schema` of a route that calls `receiveFile`, which does the checking. */
export const fileUpload = {
    consumes: ['multipart/form-data'],
    body: z.object({ file: z.unknown().meta({ type: 'string', format: 'binary' }).optional() }),
};

/** Lets the routes of this plugin take a file. */
export const acceptFiles = (app) => app.register(multipart, { throwFileSizeLimit: false });

/**
 * Saves the form's `file` and returns its path, which lasts until the answer is sent. On disk, a
 * slow or waiting upload holds no memory. `noun` names the file in refusals.
 */
export async function receiveFile(request, { noun, megabytes }) {
    const fileSize = megabytes * MEGABYTE;
    const oversized = () => tooLarge(`This ${noun} is over ${megabytes} MB. Choose a smaller one.`);
    const missing = () => invalid({ file: `Send the ${noun} in a multipart field named file` });

    if (!request.isMultipart()) throw missing();
    if (request.headers['content-length'] > fileSize + FORM_OVERHEAD_BYTES) throw oversized();

    const { files } = await request
        .saveRequestFiles({ limits: { fileSize, files: 1, parts: 10, fieldSize: 1024 } })
        .catch((error) => {
            // A failed system call is our disk's fault; anything else is the form's.
            throw error.syscall ? error : invalid({ file: `Send one whole ${noun} at a time` });
        });
    const [saved] = files;
    if (saved?.fieldname !== 'file') throw missing();
    if (saved.file.truncated) throw oversized();
    return saved.filepath;
}
