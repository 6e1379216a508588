import { originQuery } from '@turnout/rules/feed.js';
import { scope } from '@turnout/rules/series.js';
import { track, TRACK_LIMITS, uploadedTrack } from '@turnout/rules/tracks.js';
import { z } from 'zod';
import { accessActivity, requireManager } from '../activities/access.js';
import { editActivity } from '../activities/edit.js';
import { originOf } from '../feed/origin.js';
import { idParams, noContent } from '../http/schemas.js';
import { acceptFiles, fileUpload, receiveFile } from '../http/uploads.js';
import { forDrawing, previewTrack, readTrack, saveTrack, trackFromFile } from './tracks.js';
import { writeGpx } from './writeGpx.js';

const config = { rateLimit: { perMinute: 60 } };
const params = idParams('id');
const querystring = z.object({ scope });

const receiveTrack = async (request) =>
    trackFromFile(await receiveFile(request, { noun: 'GPX file', ...TRACK_LIMITS }));

export async function trackRoutes(app) {
    await acceptFiles(app);

    app.post(
        '/routes',
        {
            config,
            schema: {
                summary: 'Upload a GPX file, to send as routeId',
                ...fileUpload,
                response: { 201: uploadedTrack },
            },
        },
        async (request, reply) => {
            const received = await receiveTrack(request);
            const saved = await request.write((tx) => saveTrack(tx, request.viewer, received));
            return reply.status(201).send(saved);
        },
    );

    app.get(
        '/routes/:id',
        {
            schema: {
                summary: 'Preview my upload with the pin at lat and lng',
                params,
                querystring: originQuery,
                response: { 200: track },
            },
        },
        async ({ viewer, params: { id }, query }) =>
            forDrawing(await previewTrack(app.db, viewer, id, originOf(viewer, query))),
    );

    app.put(
        '/activities/:id/route',
        {
            config,
            schema: {
                summary: 'Attach a GPX file',
                params,
                querystring,
                ...fileUpload,
                response: { 200: track },
            },
        },
        async (request) => {
            const { viewer, query } = request;
            const { id } = request.params;
            requireManager(await accessActivity(app.db, viewer, id));
            const received = await receiveTrack(request);
            return request.write(async (tx) => {
                const saved = await saveTrack(tx, viewer, received);
                await editActivity(tx, viewer, id, { ...query, routeId: saved.id });
                return forDrawing(await readTrack(tx, viewer, id));
            });
        },
    );

    app.delete(
        '/activities/:id/route',
        { schema: { summary: 'Remove the route', params, querystring, response: noContent } },
        async (request, reply) => {
            const changes = { ...request.query, routeId: null };
            await request.write((tx) =>
                editActivity(tx, request.viewer, request.params.id, changes),
            );
            return reply.status(204).send();
        },
    );

    app.get(
        '/activities/:id/route',
        {
            schema: {
                summary: "The route's figures, outline and profile",
                params,
                response: { 200: track },
            },
        },
        async (request) => forDrawing(await readTrack(app.db, request.viewer, request.params.id)),
    );

    app.get(
        '/activities/:id/route.gpx',
        {
            schema: {
                summary: 'The route as a file for a watch',
                params,
                produces: ['application/gpx+xml'],
            },
        },
        async (request, reply) => {
            const { title, segments } = await readTrack(app.db, request.viewer, request.params.id);
            return reply
                .type('application/gpx+xml')
                .header('content-disposition', 'attachment; filename="route.gpx"')
                .send(writeGpx(title, segments));
        },
    );
}
