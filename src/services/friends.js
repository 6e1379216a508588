import { client } from './client';

/** Friends by name: all of them, or those whose name or handle holds `q`. */
export function listFriends(q, cursor) {
    return client.get('/friends', { params: { q, cursor } });
}

/** @param {'incoming' | 'outgoing'} direction */
export function listFriendRequests(direction, cursor) {
    return client.get('/friends/requests', { params: { direction, cursor } });
}

/** Resolves to the friendship, which is accepted at once if they had asked too. */
export function requestFriendship(userId) {
    return client.post('/friends/requests', { userId });
}

/** @param {'accept' | 'decline'} answer */
export function answerFriendRequest(requestId, answer) {
    return client.post(`/friends/requests/${requestId}/${answer}`);
}

/** Unfriends someone, or withdraws a request to them. */
export function removeFriend(userId) {
    return client.delete(`/friends/${userId}`);
}
