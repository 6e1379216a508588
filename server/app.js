import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { guardRoutes } from './auth/access.js';
import { connectDatabase } from './database/connect.js';
import { acceptEmptyBodies } from './http/bodies.js';
import { replyWithError } from './http/errorHandler.js';
import { notFound } from './http/errors.js';
import { describeApi } from './http/openApi.js';
import { limitRates } from './http/rateLimits.js';
import { serializeWrites } from './http/writes.js';
import { JOBS, ROUTES } from './subjects.js';

const MAX_JSON_BYTES = 64 * 1024;

/** Builds the server without listening. `plugins` are registered before the routes. */
export async function buildApp({
    logger = false,
    plugins = [],
    now = () => new Date(),
    ...settings
}) {
    const app = Fastify({
        logger,
        // Fastify's own lines hold the address, where tokens and coordinates travel.
        logController: new LogController({ disableRequestLogging: true }),
        bodyLimit: MAX_JSON_BYTES,
        requestTimeout: 120_000,
        trustProxy: settings.trustProxy ?? false,
        // A request that arrives during the drain is served, not given a 503 of another shape.
        return503OnClosing: false,
        frameworkErrors: replyWithError,
    });

    app.decorate('settings', { ...settings, now });
    app.decorate('db', connectDatabase({ ...app.settings, log: app.log }));
    app.decorate('jobs', new Map());
    app.decorate('schedule', (name, cron, run) => app.jobs.set(name, { cron, run }));
    app.addHook('onClose', () => app.db.close());
    app.addHook('onResponse', async ({ log, method, routeOptions }, reply) => {
        log.info({
            method,
            route: routeOptions.url,
            status: reply.statusCode,
            ms: Math.round(reply.elapsedTime),
        });
    });

    app.setValidatorCompiler(validatorCompiler);
    app.setSerializerCompiler(serializerCompiler);
    app.setErrorHandler(replyWithError);
    app.setNotFoundHandler((request, reply) => replyWithError(notFound(), request, reply));

    await app.register(helmet);
    // Otherwise a phone's HTTP stack keeps every answer on disk, where signing out cannot reach it.
    app.addHook('onRequest', async (request, reply) => {
        reply.header('cache-control', 'no-store');
    });
    if (settings.corsOrigins) {
        await app.register(cors, {
            origin: settings.corsOrigins,
            methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
            exposedHeaders: ['retry-after', 'content-disposition'],
            maxAge: 7200,
        });
    }
    await describeApi(app);
    guardRoutes(app);
    acceptEmptyBodies(app);
    limitRates(app);
    serializeWrites(app);

    for (const plugin of [...plugins, ...ROUTES, ...JOBS]) await app.register(plugin);
    return app;
}
