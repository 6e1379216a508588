import { client } from './client';

/** @param {{ from?: string, cursor?: string }} params `from` is the comment to start at. */
export function listComments(activityId, params) {
    return client.get(`/activities/${activityId}/comments`, { params });
}

/** @param {{ body: string, isAnnouncement: boolean }} comment */
export function postComment(activityId, comment, idempotencyKey) {
    return client.post(`/activities/${activityId}/comments`, comment, {
        headers: { 'Idempotency-Key': idempotencyKey },
    });
}

/** Succeeds too when someone else removed it first. */
export function removeComment(commentId) {
    return client.delete(`/comments/${commentId}`, {
        validateStatus: (status) => [204, 404].includes(status),
    });
}

/** For a host: removes the comments that a block hides from them. */
export function removeBlockedComments(activityId) {
    return client.delete(`/activities/${activityId}/blocked-comments`);
}
