import { client } from './client';

export function searchPeople(q, cursor) {
    return client.get('/users', { params: { q, cursor } });
}

export function listSuggestions(cursor) {
    return client.get('/users/suggestions', { params: { cursor } });
}

export function readProfile(userId) {
    return client.get(`/users/${encodeURIComponent(userId)}`);
}

/** The upcoming activities that a person hosts, with distances from `origin`. */
export function listHostedActivities(userId, origin, cursor) {
    return client.get(`/users/${encodeURIComponent(userId)}/activities`, {
        params: { ...origin, cursor },
    });
}

/** What the signed-in person has done, in the weeks of the IANA zone `tz`. */
export function readRecord(tz) {
    return client.get('/me/record', { params: { tz } });
}
