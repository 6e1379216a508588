import { client } from './client';

const linkPath = ({ activityId, groupId }) =>
    activityId ? `/activities/${activityId}/link` : `/groups/${groupId}/link`;

/** `target` is `{ activityId }` or `{ groupId }`. The answer's `url` is null until a link is made. */
export function getLink(target) {
    return client.get(linkPath(target));
}

export function makeLink(target) {
    return client.post(linkPath(target));
}

export function revokeLink(target) {
    return client.delete(linkPath(target));
}

/** The `activityId` or `groupId` that a link leads to. The token comes from outside the app. */
export function resolveLink(token) {
    return client.get(`/links/${encodeURIComponent(token)}`);
}
