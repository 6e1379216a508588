import { randomBytes } from 'node:crypto';
import { createClient } from './client.js';

export const CHICAGO = { lat: 41.88, lng: -87.63 };

/** Signs in to any server that has the local Google's route. */
export async function signIn(server, subject) {
    const stranger = createClient(server);
    const { idToken } = await stranger.post('/dev/id-token', { subject });
    const { token, isNew } = await stranger.post('/auth/google', { idToken });
    return { ...createClient(server, token), subject, isNew };
}

/** A new person with a profile: their account's fields, and an HTTP client's methods. */
export async function signUp(server, profile = {}) {
    const name = `p${randomBytes(6).toString('hex')}`;
    const client = await signIn(server, `subject-${name}`);
    const account = await client.patch('/me', {
        handle: name,
        displayName: `Person ${name}`,
        sports: ['run'],
        homeLat: CHICAGO.lat,
        homeLng: CHICAGO.lng,
        acceptsRules: true,
        ...profile,
    });
    return { ...client, ...account };
}

export function signUpMany(server, count, profile) {
    return Promise.all(Array.from({ length: count }, () => signUp(server, profile)));
}

export async function befriend(one, other) {
    const request = await one.post('/friends/requests', { userId: other.id });
    await other.post(`/friends/requests/${request.id}/accept`);
}

/** A person's notifications of one type, newest first. */
export async function noticesOf(person, type) {
    return (await person.list('/notifications')).filter((notice) => notice.type === type);
}
