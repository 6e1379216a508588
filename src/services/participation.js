import { client } from './client';

/** Takes a seat, or asks for one with an optional `message`. Resolves to the activity. */
export function joinActivity(activityId, body) {
    return client.post(`/activities/${activityId}/join`, body);
}

/** Gets in line, or takes a seat if one has come free. Resolves to the activity. */
export function joinWaitlist(activityId) {
    return client.post(`/activities/${activityId}/waitlist`);
}

/** Gives up a seat, a place in line, a request or an invitation. Resolves to the activity. */
export function leaveActivity(activityId) {
    return client.post(`/activities/${activityId}/leave`);
}

/** Resolves to the activity. */
export function pickPaceGroup(activityId, paceGroupId) {
    return client.put(`/activities/${activityId}/pace-group`, { paceGroupId });
}

/** @param {'participants' | 'invitees' | 'substitutes'} list */
export function listPeopleOf(activityId, list, params) {
    return client.get(`/activities/${activityId}/${list}`, { params });
}

export function invitePeople(activityId, userIds) {
    return client.post(`/activities/${activityId}/invitations`, { userIds });
}

/** @param {'approve' | 'decline'} verdict */
export function answerJoinRequest(activityId, userId, verdict) {
    return client.post(`/activities/${activityId}/participants/${userId}/${verdict}`);
}

export function dropParticipant(activityId, userId) {
    return client.delete(`/activities/${activityId}/participants/${userId}`);
}

export function setCohost(activityId, userId, isCohost) {
    return client[isCohost ? 'put' : 'delete'](`/activities/${activityId}/cohosts/${userId}`);
}

/** Resolves to the activity. */
export function holdSeat(activityId, body, idempotencyKey) {
    return client.post(`/activities/${activityId}/held-seats`, body, {
        headers: { 'Idempotency-Key': idempotencyKey },
    });
}

/** Resolves to the activity. */
export function freeHeldSeat(activityId, seatId) {
    return client.delete(`/activities/${activityId}/held-seats/${seatId}`);
}

/** `attendeeId` is a person's id or a held seat's, and `attended` is null to clear the mark. */
export function markAttendance(activityId, attendeeId, attended) {
    return client.put(`/activities/${activityId}/roll-call/${attendeeId}`, { attended });
}

/** Marks everyone who is not ticked off as a no-show. */
export function finishRollCall(activityId) {
    return client.post(`/activities/${activityId}/roll-call/finish`);
}
