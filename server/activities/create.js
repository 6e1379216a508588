import { newRow, sql } from '../database/sql.js';
import { isMember } from '../groups/roles.js';
import { forbidden, invalid } from '../http/errors.js';
import { knownTimeZone } from '../time.js';

async function checkAudience(tx, viewer, { groupId, visibility }) {
    if (!groupId) {
        if (visibility === 'group') throw invalid({ groupId: 'Pick a group' });
        return;
    }
    if (!['group', 'public'].includes(visibility)) {
        throw invalid({ visibility: 'A group activity is for its members or for everyone' });
    }
    const { allowed } = await tx.one(sql`select ${isMember(viewer.id, groupId)} as allowed`);
    if (!allowed) throw forbidden('Join the group before you post to it');
}

/** Posts an activity with its host going, and returns its id. */
export async function createActivity(tx, viewer, fields) {
    const startAt = new Date(fields.startAt);
    if (startAt <= tx.now()) throw invalid({ startAt: 'Pick a time in the future' });
    const timeZone = knownTimeZone(fields.timeZone, 'timeZone');
    await checkAudience(tx, viewer, fields);

    const { id } = await tx.one(sql`
        insert into activities
        ${newRow({ ...fields, startAt, timeZone, hostId: viewer.id, updatedAt: tx.now() })}
        returning id`);
    await tx.run(sql`
        insert into participations
        ${newRow({ activityId: id, userId: viewer.id, status: 'going', joinedAt: tx.now() })}`);
    return id;
}
