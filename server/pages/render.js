import { readFile } from 'node:fs/promises';
import path from 'node:path';
import view from '@fastify/view';
import { Eta } from 'eta';
import { sha256 } from '../auth/secrets.js';
import { replyWithError, toApiError } from '../http/errorHandler.js';

const styles = await readFile(path.join(import.meta.dirname, 'styles.css'), 'utf8');

// Helmet's default policy would also send forms to https, which a local server does not speak.
const securityPolicy = (publicUrl) => ({
    useDefaults: false,
    directives: {
        defaultSrc: ["'none'"],
        styleSrc: [`'sha256-${sha256(styles).toString('base64')}'`],
        imgSrc: [new URL(publicUrl).origin, 'data:'],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        baseUri: ["'none'"],
    },
});

function sendErrorPage(error, request, reply) {
    const { status, message, headers } = toApiError(error);
    if (status === 500) return replyWithError(error, request, reply);
    return sendPage(reply.status(status).headers(headers), 'pages/views/error', {
        title: status === 404 ? 'Nothing here' : 'That did not work',
        message,
    });
}

/** What comes before a page's own path where a proxy publishes the server under one. */
export const basePath = (app) => new URL(app.settings.publicUrl).pathname.replace(/\/$/, '');

/** Lets a plugin's routes call `sendPage`, and turns their refusals into pages too. */
export async function servePages(app) {
    await app.register(view, {
        engine: { eta: new Eta({ autoTrim: false }) },
        root: path.join(import.meta.dirname, '..'),
        layout: 'pages/views/layout',
        production: true,
        defaultContext: { styles, base: basePath(app) },
    });
    app.setErrorHandler(sendErrorPage);
}

/**
 * Answers with a template, named by its path under server/, inside the layout.
 *
 * @param data the template's `it`. The layout reads `title`, and optionally `indexable` (search
 *     engines may list the page) and `preview`: `{ title, description, url, image }` for chat apps.
 */
export function sendPage(reply, template, data) {
    reply.helmet({ contentSecurityPolicy: securityPolicy(reply.server.settings.publicUrl) });
    return reply.view(template, data);
}
