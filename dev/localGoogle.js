import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT } from 'jose';
import { z } from 'zod';
import { text } from '@turnout/rules/text.js';
import { GOOGLE_ISSUERS } from '../server/auth/google.js';

const CLIENT_ID = 'turnout-dev';
const HEADER = { alg: 'RS256', kid: 'local' };

/** Stands in for Google's key set. The server's real verification checks the tokens that it signs. */
export async function createLocalGoogle({ now = () => new Date() } = {}) {
    const { publicKey, privateKey } = await generateKeyPair(HEADER.alg);

    function signIdToken(subject, claims = {}) {
        const exp = Math.floor(now() / 1000) + 3600;
        return new SignJWT({ sub: subject, iss: GOOGLE_ISSUERS[0], aud: CLIENT_ID, exp, ...claims })
            .setProtectedHeader(HEADER)
            .sign(privateKey);
    }

    async function routes(app) {
        app.post(
            '/dev/id-token',
            {
                config: { access: 'public', rateLimit: { perMinute: 100_000 } },
                schema: { hide: true, body: z.object({ subject: text({ max: 255 }) }) },
            },
            async ({ body }) => ({ idToken: await signIdToken(body.subject) }),
        );
    }

    return {
        googleKeys: createLocalJWKSet({ keys: [{ ...(await exportJWK(publicKey)), ...HEADER }] }),
        googleClientIds: [CLIENT_ID],
        signIdToken,
        routes,
    };
}
