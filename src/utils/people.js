import { formatAge } from './times';
import { joinFacts, plural } from './words';

/** "Member since Mar 2026". */
export function formatMemberSince(instant) {
    const month = new Date(instant).toLocaleDateString(undefined, {
        month: 'short',
        year: 'numeric',
    });
    return `Member since ${month}`;
}

/** "3 mutual friends", or null where there are none. */
export function formatMutualFriends(count) {
    return count > 0 ? plural(count, 'mutual friend') : null;
}

export function formatStanding({ memberSince, hostedCount, mutualFriendCount }) {
    return joinFacts([
        formatMemberSince(memberSince),
        `${hostedCount.toLocaleString()} hosted`,
        formatMutualFriends(mutualFriendCount),
    ]);
}

/** "@maya · 3 h ago". */
export function formatRequest({ person, createdAt }) {
    return joinFacts([`@${person.handle}`, formatAge(createdAt)]);
}
