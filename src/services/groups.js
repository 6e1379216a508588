import { client } from './client';

const memberPath = (groupId, userId) => `/groups/${groupId}/members/${userId}`;

/** A page of the groups that the person is in or has asked to join. */
export function listMyGroups(params) {
    return client.get('/groups', { params });
}

/** A page of the other groups around `lat` and `lng`, nearest first. `q` searches them. */
export function discoverGroups(params) {
    return client.get('/groups/discover', { params });
}

export function getGroup(groupId) {
    return client.get(`/groups/${groupId}`);
}

/** @param {'activities' | 'members' | 'moderation'} list */
export function listInGroup(groupId, list, params) {
    return client.get(`/groups/${groupId}/${list}`, { params });
}

/** This, and the four writes after it, resolve to the group. */
export function createGroup(fields, idempotencyKey) {
    return client.post('/groups', fields, { headers: { 'Idempotency-Key': idempotencyKey } });
}

export function editGroup(groupId, changes) {
    return client.patch(`/groups/${groupId}`, changes);
}

export function joinGroup(groupId) {
    return client.post(`/groups/${groupId}/join`);
}

/** Also withdraws a request. */
export function leaveGroup(groupId) {
    return client.post(`/groups/${groupId}/leave`);
}

export function transferGroup(groupId, userId) {
    return client.post(`/groups/${groupId}/transfer`, { userId });
}

export function deleteGroup(groupId) {
    return client.delete(`/groups/${groupId}`);
}

/** @param {'approve' | 'decline'} verdict */
export function answerGroupRequest(groupId, userId, verdict) {
    return client.post(`${memberPath(groupId, userId)}/${verdict}`);
}

/** @param {'moderator' | 'member'} role */
export function changeRole(groupId, userId, role) {
    return client.patch(memberPath(groupId, userId), { role });
}

export function removeMember(groupId, userId) {
    return client.delete(memberPath(groupId, userId));
}

/** @param {'remove' | 'keep'} verdict */
export function judgeComment(groupId, commentId, verdict) {
    return client.post(`/groups/${groupId}/moderation/comments/${commentId}/${verdict}`);
}

export function shareActivity(activityId, groupId) {
    return client.post(`/activities/${activityId}/shares`, { groupId });
}

export function unshareActivity(activityId, groupId) {
    return client.delete(`/activities/${activityId}/shares/${groupId}`);
}
