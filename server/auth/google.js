import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { ApiError, unauthorized, unavailable } from '../http/errors.js';

const KEYS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
export const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

export const createGoogleKeys = () => createRemoteJWKSet(new URL(KEYS_URL));

/** Checks a Google ID token, and returns the account's subject. */
export async function verifyIdToken(idToken, { googleKeys, googleClientIds, now }) {
    async function findKey(header, token) {
        try {
            return await googleKeys(header, token);
        } catch (error) {
            const tokenAtFault =
                error instanceof errors.JWKSNoMatchingKey ||
                error instanceof errors.JWKSMultipleMatchingKeys;
            throw tokenAtFault
                ? error
                : unavailable('Google cannot be reached. Try again in a moment.');
        }
    }

    try {
        const { payload } = await jwtVerify(idToken, findKey, {
            algorithms: ['RS256'],
            issuer: GOOGLE_ISSUERS,
            audience: googleClientIds,
            requiredClaims: ['sub', 'exp'],
            currentDate: now(),
        });
        return payload.sub;
    } catch (error) {
        throw error instanceof ApiError
            ? error
            : unauthorized('Google sign-in was not accepted. Try again.');
    }
}
