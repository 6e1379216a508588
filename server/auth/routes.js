import { session, signInRequest } from '@turnout/rules/people.js';
import { noContent } from '../http/schemas.js';
import { writeOnly } from '../http/writes.js';
import { verifyIdToken } from './google.js';
import { closeSession, openSession } from './sessions.js';

export async function authRoutes(app) {
    app.post(
        '/auth/google',
        {
            // Counted per address, and a whole club may share one.
            config: { access: 'public', rateLimit: { perMinute: 3000 } },
            schema: {
                summary: 'Sign in with a Google ID token',
                body: signInRequest,
                response: { 200: session },
            },
        },
        async (request) => {
            const subject = await verifyIdToken(request.body.idToken, app.settings);
            return app.db.transaction((tx) => openSession(tx, subject));
        },
    );

    app.delete(
        '/auth/session',
        { config: { access: 'account' }, schema: { summary: 'Sign out', response: noContent } },
        writeOnly((tx, { viewer }) => closeSession(tx, viewer)),
    );
}
