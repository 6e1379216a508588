import { bearer, client } from './client';

/** Trades a Google ID token for a session token and the account that it opens. */
export async function createSession(idToken) {
    const { token } = await client.post('/auth/google', { idToken });
    const me = await client.get('/me', { headers: { Authorization: bearer(token) } });
    return { token, me };
}

/** Revokes this device's token. */
export function revokeSession() {
    return client.delete('/auth/session');
}
