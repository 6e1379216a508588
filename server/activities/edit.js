import { isDeepStrictEqual } from 'node:util';
import { AUDIENCE_FIELDS, phaseOf, TIME_AND_PLACE_FIELDS } from '@turnout/rules/activities.js';
import { assignments, sql } from '../database/sql.js';
import { conflict, invalid } from '../http/errors.js';
import { admitRequests } from '../participation/approval.js';
import { resetRollCall } from '../participation/rollCall.js';
import { fillSeats } from '../participation/seats.js';
import { photoUrlsOf } from '../photos/attachments.js';
import { moveBetween, movedStart } from '../series/localTimes.js';
import { movePattern } from '../series/pattern.js';
import { lockScope } from '../series/scope.js';
import { setAttachments } from './attachments.js';
import {
    checkAudience,
    requireAudienceRights,
    requireMembership,
    settleAudience,
} from './audience.js';
import { changedFields, prepareFields } from './fields.js';
import { tellParticipants } from './notices.js';
import { requirePostponable, settlePostponement } from './postpone.js';

const REFUSALS = {
    cancelled: 'This activity was cancelled, so it cannot be edited',
    completed: 'This activity is over, so it cannot be edited',
};

const idsOf = (edits) => edits.map(({ before }) => before.id);

/** The edits that give one of these fields a new value. Each edit is one date, `before` and `after`. */
const changing = (edits, names) =>
    edits.filter(({ before, after }) =>
        names.some((name) => !isDeepStrictEqual(before[name], after[name])),
    );

/** What `columns` make of each date in scope. `move` carries a new start to the later ones. */
function planEdits({ activity, dates, toTheEnd }, columns) {
    const edited = { ...activity, ...columns, editedAlone: !toTheEnd };
    const move = (columns.startAt || columns.timeZone) && moveBetween(activity, edited);
    const follow = (date) => ({
        ...date,
        ...columns,
        startAt: move ? movedStart(date, move) : date.startAt,
        editedAlone: date.editedAlone || !toTheEnd,
    });
    const edits = dates.map((before) => ({
        before,
        after: before.id === activity.id ? edited : follow(before),
    }));
    return { edited, move, edits };
}

async function checkEdits(tx, viewer, activity, edits) {
    for (const { after } of changing(edits, AUDIENCE_FIELDS)) {
        requireAudienceRights(activity);
        checkAudience(after);
    }
    const newGroupId = changing(edits, ['groupId'])[0]?.after.groupId;
    if (newGroupId) await requireMembership(tx, viewer, newGroupId);

    for (const { after } of changing(edits, ['capacity'])) {
        if (after.status === 'scheduled' && after.goingCount > (after.capacity ?? Infinity)) {
            const when = after.id === activity.id ? '' : ' on a later date';
            throw invalid({ capacity: `${after.goingCount} people are already going${when}` });
        }
    }
}

async function writeEdits(tx, edits, columns) {
    const values = assignments({
        ...columns,
        startAt: sql`edit.start_at`,
        editedAlone: sql`edit.edited_alone`,
        revision: sql`revision + 1`,
        updatedAt: tx.now(),
    });
    await tx.run(sql`
        update activities a set ${values}
        from unnest(
            ${idsOf(edits)}::uuid[],
            ${edits.map(({ after }) => after.startAt)}::timestamptz[],
            ${edits.map(({ after }) => after.editedAlone)}::boolean[]
        ) edit (id, start_at, edited_alone)
        where a.id = edit.id`);
}

/** Releases those who lost sight first, so that they are neither seated nor told of the change. */
async function settlePeople(tx, viewer, edits, columns) {
    const reaimed = changing(edits, AUDIENCE_FIELDS).map(({ before }) => before);
    if (reaimed.length > 0) await settleAudience(tx, viewer, reaimed, columns);

    const scheduled = edits.filter(({ after }) => after.status === 'scheduled');
    const moved = changing(scheduled, TIME_AND_PLACE_FIELDS);
    await resetRollCall(
        tx,
        moved.map(({ after }) => after),
    );
    await tellParticipants(
        tx,
        sql`a.id = any(${idsOf(moved)}) and p.status in ('going', 'waiting')`,
        { type: 'activity_changed', actorId: viewer.id },
    );

    if (columns.needsApproval === false) await admitRequests(tx, idsOf(scheduled));
    else await fillSeats(tx, idsOf(scheduled));
}

/** Writes the fields that changed to one date, or to it and the later ones, in place. */
export async function editActivity(tx, viewer, activityId, { scope, ...sent }) {
    const locked = await lockScope(tx, viewer, activityId, scope);
    const { activity, toTheEnd } = locked;
    const phase = phaseOf(activity, tx.now());
    if (REFUSALS[phase]) throw conflict(phase, REFUSALS[phase]);

    const changes = changedFields(sent, {
        ...activity,
        photoUrls: await photoUrlsOf(tx, activityId),
    });
    const { photoUrls, paceGroups, routeId, ...columns } = prepareFields(
        changes,
        tx.now(),
        activity,
    );
    const { edited, move, edits } = planEdits(locked, columns);
    await checkEdits(tx, viewer, activity, edits);
    const postpones = phase === 'started' && columns.startAt;
    if (postpones) await requirePostponable(tx, edited);

    const attachments = { photoUrls, paceGroups, routeId };
    const attaches = Object.values(attachments).some((value) => value !== undefined);
    const changed = attaches ? edits : changing(edits, Object.keys(columns));
    await writeEdits(tx, changed, columns);
    await setAttachments(tx, viewer, idsOf(edits), { ...attachments, editedId: activityId });
    if (move && toTheEnd) await movePattern(tx, activity.seriesId, move);
    if (postpones) await settlePostponement(tx, viewer, activity);
    await settlePeople(tx, viewer, changed, columns);
}
