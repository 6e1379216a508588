// A reviewer's browser holds a cookie signed with the staff token, never the token itself. So it
// works on every instance, and changing the token signs everyone out.
import cookie from '@fastify/cookie';
import { randomToken, secretsMatch } from '../auth/secrets.js';
import { forbidden } from '../http/errors.js';
import { MINUTE_MS } from '../time.js';

const COOKIE = 'turnout_staff';
const LIFETIME_MS = 8 * 60 * MINUTE_MS;

/** Reads cookies under `path`, and refuses a form that a browser says another site sent. */
export async function acceptBrowserSessions(app, path) {
    const { adminToken, publicUrl } = app.settings;
    await app.register(cookie, {
        secret: adminToken,
        parseOptions: {
            path,
            httpOnly: true,
            sameSite: 'strict',
            secure: publicUrl.startsWith('https:'),
        },
    });
    app.addHook('onRequest', async ({ method, headers }) => {
        if (method === 'POST' && (headers['sec-fetch-site'] ?? 'same-origin') !== 'same-origin') {
            throw forbidden('This form came from another site');
        }
    });
}

export function openBrowserSession(reply) {
    const expiresAt = reply.server.db.now().getTime() + LIFETIME_MS;
    reply.setCookie(COOKIE, `${expiresAt}:${randomToken()}`, { signed: true });
}

export const closeBrowserSession = (reply) => reply.clearCookie(COOKIE);

/** The secret that this session's forms carry, or undefined where there is no session. */
export function formKeyOf(request) {
    const { valid, value } = request.unsignCookie(request.cookies[COOKIE] ?? '');
    if (!valid) return undefined;
    const [expiresAt, formKey] = value.split(':');
    return Number(expiresAt) > request.server.db.now() ? formKey : undefined;
}

export async function requireFormKey(request) {
    const expected = formKeyOf(request);
    const { formKey } = request.body;
    if (!expected || typeof formKey !== 'string' || !secretsMatch(formKey, expected)) {
        throw forbidden('This form has expired. Go back, reload the page and try again.');
    }
}
