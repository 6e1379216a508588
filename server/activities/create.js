import { startSeries } from '../series/pattern.js';
import { announceActivity } from './announce.js';
import { setAttachments } from './attachments.js';
import { checkAudience, requireMembership } from './audience.js';
import { prepareFields } from './fields.js';
import { insertDates } from './insertDates.js';

/** Posts an activity, or every date of a series, and returns the id of the first. */
export async function createActivity(tx, viewer, { recurrence, routeId, ...sent }) {
    const activity = { ...prepareFields(sent, tx.now()), hostId: viewer.id };
    checkAudience(activity);
    if (activity.groupId) await requireMembership(tx, viewer, activity.groupId);

    const { seriesId, starts } = recurrence
        ? await startSeries(tx, activity, recurrence)
        : { starts: [activity.startAt] };
    const ids = await insertDates(tx, { ...activity, seriesId }, starts);
    await setAttachments(tx, viewer, ids, { ...activity, routeId });
    await announceActivity(tx, { ...activity, id: ids[0] });
    return ids[0];
}
