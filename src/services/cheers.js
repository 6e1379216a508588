import { client } from './client';

const cheersOf = (activityId) => `/activities/${activityId}/cheers`;

/** @returns {Promise<{ targetUserId: ?string, count: number, mine: boolean }[]>} */
export async function countCheers(activityId) {
    return (await client.get(`${cheersOf(activityId)}/counts`)).counts;
}

export function listCheers(activityId, cursor) {
    return client.get(cheersOf(activityId), { params: { cursor } });
}

/** Gives or takes back my cheer. A `targetUserId` of null means the activity itself. */
export function setCheer(activityId, targetUserId, given) {
    return given
        ? client.post(cheersOf(activityId), { targetUserId })
        : client.delete(cheersOf(activityId), { params: { targetUserId } });
}
