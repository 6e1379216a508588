import { client } from './client';

/** One activity in full, with its distance from `origin`. */
export function getActivity(activityId, { lat, lng }) {
    return client.get(`/activities/${activityId}`, { params: { lat, lng } });
}

/** Resolves to the activity, or to the first date of a series. */
export function postActivity(body, idempotencyKey) {
    return client.post('/activities', body, { headers: { 'Idempotency-Key': idempotencyKey } });
}

/** `changes` holds the changed fields, and the `scope`: 'this' or 'future'. */
export function editActivity(activityId, changes) {
    return client.patch(`/activities/${activityId}`, changes);
}

export function cancelActivity(activityId, scope) {
    return client.post(`/activities/${activityId}/cancel`, { scope });
}

/** How many people would lose their seat under another `visibility` and `groupId`. */
export async function countAudienceLoss(activityId, params) {
    const { count } = await client.get(`/activities/${activityId}/audience-loss`, { params });
    return count;
}
