import { forbidden, unauthorized } from '../http/errors.js';
import { requireStaffToken } from './staffToken.js';
import { findViewer } from './sessions.js';

const bearerToken = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

async function requireSession(request, token) {
    request.viewer = typeof token === 'string' ? await findViewer(request.server.db, token) : null;
    if (!request.viewer) throw unauthorized();
}

const ACCESS_CHECKS = {
    public() {},

    /** Anyone signed in, with or without a profile. */
    account: (request) => requireSession(request, bearerToken(request)),

    /** The default. Writing needs a profile, since others will see who wrote. */
    async member(request) {
        await requireSession(request, bearerToken(request));
        if (!request.viewer.listed && request.method !== 'GET')
            throw forbidden('Set up your profile first');
    },

    /** A WebSocket handshake cannot carry headers. */
    socket: (request) => requireSession(request, request.query.token),

    staff: (request) => requireStaffToken(request, bearerToken(request)),
};

/** Guards every route by its `config.access`, and sets `request.viewer`. */
export function guardRoutes(app) {
    app.decorateRequest('viewer', null);
    app.addHook('onRequest', async (request) => {
        if (!request.is404)
            await ACCESS_CHECKS[request.routeOptions.config.access ?? 'member'](request);
    });
}
