// Blocks, deletions and removals leave an activity alone once it has started. Moving it to a later
// time makes it upcoming again, so it has to catch up with them.
import { sql } from '../database/sql.js';
import { isMember } from '../groups/roles.js';
import { conflict } from '../http/errors.js';
import { releasePlaces, releaseUnsighted } from '../participation/release.js';
import { seesPerson } from '../people/relations.js';

export async function requirePostponable(tx, { orphaned, hostId, groupId }) {
    const hostStays = !groupId || (await tx.one(sql`select where ${isMember(hostId, groupId)}`));
    if (orphaned || !hostStays) {
        throw conflict(
            'started',
            'This activity has lost its host or its group, so it cannot be moved',
        );
    }
}

/** `before` is the activity as it was, under way. */
export async function settlePostponement(tx, viewer, before) {
    const inIt = sql`a.id = ${before.id}`;
    const goneOrBlocked = sql`not exists (
        select from users u where u.id = p.user_id and ${seesPerson(before.hostId, 'u')})`;
    await releasePlaces(tx, sql`${inIt} and ${goneOrBlocked}`, { actorId: viewer.id });
    await releaseUnsighted(tx, inIt, { actorId: viewer.id, before: [before] });
}
