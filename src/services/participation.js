import { client } from './client';

/** Takes a seat, or asks for one where the host approves people. Resolves to the activity. */
export function joinActivity(activityId) {
    return client.post(`/activities/${activityId}/join`);
}
