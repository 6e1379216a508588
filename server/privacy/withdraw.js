import { orphanActivities } from '../activities/orphan.js';
import { closeAllSessions } from '../auth/sessions.js';
import { sql } from '../database/sql.js';
import { leaveAllGroups } from '../groups/ownership.js';
import { releasePlaces } from '../participation/release.js';

/** What deletion and suspension share. Call it once the person's row says which it is. */
export async function withdrawPerson(tx, userId) {
    await closeAllSessions(tx, userId);
    await leaveAllGroups(tx, userId);
    await orphanActivities(tx, sql`a.host_id = ${userId}`);
    await releasePlaces(tx, sql`p.user_id = ${userId}`);
}
