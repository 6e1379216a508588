import { isRollCallOpen, ROLL_CALL_LEAD_MIN } from '@turnout/rules/seats.js';
import { lockActivity, requireManager } from '../activities/access.js';
import { requireNotCancelled } from '../activities/phase.js';
import { sql } from '../database/sql.js';
import { conflict, notFound } from '../http/errors.js';
import { isWithinReach } from './managing.js';

/** Marks the people going and held seats that `which(idColumn)` picks, and says how many. */
async function markRoll(tx, viewer, activityId, attended, which) {
    const activity = await lockActivity(tx, viewer, activityId);
    requireManager(activity);
    requireNotCancelled(activity);
    if (!isRollCallOpen(activity, tx.now())) {
        throw conflict(
            'too_early',
            `Roll call opens ${ROLL_CALL_LEAD_MIN} minutes before the start`,
        );
    }

    const people = await tx.run(sql`
        update participations p set attended = ${attended}
        from users u
        where p.activity_id = ${activityId} and p.status = 'going' and ${which(sql`p.user_id`)}
            and u.id = p.user_id and ${isWithinReach(viewer, activity)}`);
    const guests = await tx.run(sql`
        update held_seats set attended = ${attended}
        where activity_id = ${activityId} and ${which(sql`id`)}`);
    return people + guests;
}

/** `attendeeId` is the id of a person going, or of a held seat. */
export async function markAttendance(tx, viewer, activityId, { attendeeId, attended }) {
    const marked = await markRoll(
        tx,
        viewer,
        activityId,
        attended,
        (id) => sql`${id} = ${attendeeId}`,
    );
    if (marked === 0) throw notFound();
}

/** Everyone not ticked off becomes a no-show. A latecomer can still be ticked afterwards. */
export async function finishRollCall(tx, viewer, activityId) {
    await markRoll(tx, viewer, activityId, false, () => sql`attended is null`);
}

/** After a move: forgets who came, wherever the new start is too far off for roll call. */
export async function resetRollCall(tx, activities) {
    const ids = activities.filter((each) => !isRollCallOpen(each, tx.now())).map(({ id }) => id);
    const marked = sql`activity_id = any(${ids}) and attended is not null`;
    await tx.run(sql`update participations set attended = null where ${marked}`);
    await tx.run(sql`update held_seats set attended = null where ${marked}`);
}
