import { photoQuery, upload, PHOTO_UPLOAD_LIMITS } from '@turnout/rules/photos.js';
import { idParams } from '../http/schemas.js';
import { acceptFiles, fileUpload, receiveFile } from '../http/uploads.js';
import { encodePhoto } from './encode.js';
import { readPhoto, savePhoto } from './photos.js';

export async function photoRoutes(app) {
    await acceptFiles(app);

    app.post(
        '/uploads',
        {
            config: {
                access: 'account',
                rateLimit: {
                    perMinute: 60,
                    message: 'That is a lot of photos at once. Try again in a minute.',
                },
            },
            schema: {
                summary: 'Upload a photo for an activity or my profile',
                ...fileUpload,
                response: { 201: upload },
            },
        },
        async (request, reply) => {
            const path = await receiveFile(request, { noun: 'photo', ...PHOTO_UPLOAD_LIMITS });
            const photo = await encodePhoto(path);
            const saved = await request.write((tx) => savePhoto(tx, request.viewer, photo));
            return reply.status(201).send(saved);
        },
    );

    app.get(
        '/photos/:id',
        {
            config: { access: 'public' },
            schema: {
                summary: 'A photo, as JPEG',
                produces: ['image/jpeg'],
                params: idParams('id'),
                querystring: photoQuery,
            },
        },
        async ({ params, query: { size = 'full' }, headers }, reply) => {
            const etag = `"${params.id}-${size}"`;
            const isCached = headers['if-none-match']?.includes(etag);
            const bytes = await readPhoto(app.db, params.id, isCached ? 'none' : size);
            reply.headers({
                etag,
                // A copy may be kept, but is checked each time, so that a removal takes effect.
                'cache-control': 'private, no-cache',
                'cross-origin-resource-policy': 'cross-origin',
                'x-robots-tag': 'noindex',
            });
            return isCached ? reply.status(304).send() : reply.type('image/jpeg').send(bytes);
        },
    );
}
