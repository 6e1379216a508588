import { randomBytes } from 'node:crypto';
import { ACTIVITY_LIMITS } from '@turnout/rules/activities.js';
import { COMMENT_LIMITS } from '@turnout/rules/comments.js';
import { GROUP_LIMITS } from '@turnout/rules/groups.js';
import { PARTICIPATION_LIMITS } from '@turnout/rules/participation.js';
import { DISPLAY_NAME_LENGTH } from '@turnout/rules/people.js';
import { SPORTS } from '@turnout/rules/sports.js';
import { HANDLE_LENGTH } from '@turnout/rules/text.js';
import { withConnection } from '../../../dev/postgres.js';
import { hoursFromNow, postActivity } from '../../support/activities.js';
import { comment } from '../../support/comments.js';
import { pointsNorth, recording } from '../../support/gpx.js';
import { createUploadForm } from '../../support/uploads.js';
import { appointModerator, createGroup, groupPath } from '../../support/groups.js';
import { linkTo } from '../../support/links.js';
import { befriend } from '../../support/people.js';
import { uploadPhoto } from '../../support/photos.js';
import { report } from '../../support/reports.js';
import { enrol, pathOf } from '../../support/seats.js';
import { postSeries } from '../../support/series.js';

const RUN = { sport: 'run', otherLabel: null };

/** `start`, then one unbroken word up to the limit. */
const longest = (start, { max }) => start.padEnd(max, 'Wolfeschlegelsteinhausen');

const longActivity = (title, fields) => ({
    sport: 'other',
    title: longest(title, ACTIVITY_LIMITS.title),
    otherLabel: longest('Underwater ', ACTIVITY_LIMITS.otherLabel),
    description: longest('Everyone is welcome. ', ACTIVITY_LIMITS.description),
    placeLabel: longest('The north gate of ', ACTIVITY_LIMITS.placeLabel),
    paceText: longest('As fast as ', ACTIVITY_LIMITS.paceText),
    ...fields,
});

/** A group's activity that has every section filled, and starts soon enough for a roll call. */
async function postBusyActivity({ me, friend, member, asker }, group) {
    const activity = await postActivity(
        me,
        longActivity('Sunrise run at ', {
            ...RUN,
            groupId: group.id,
            startAt: hoursFromNow(0.45),
            capacity: ACTIVITY_LIMITS.capacity.max,
            photoUrls: [await uploadPhoto(me), await uploadPhoto(me)],
            paceGroups: ['Steady ', 'Swift '].map((label) => ({
                label: longest(label, PARTICIPATION_LIMITS.paceGroupLabel),
                pace: longest('', PARTICIPATION_LIMITS.paceGroupPace),
            })),
        }),
    );
    await enrol(activity, [friend, member], { paceGroupId: activity.paceGroups[0].id });
    await me.patch(pathOf(activity), { needsApproval: true });
    await enrol(activity, [asker], { message: longest('May I? ', PARTICIPATION_LIMITS.message) });
    await me.post(pathOf(activity, 'held-seats'), {
        name: longest('', PARTICIPATION_LIMITS.heldSeatName),
    });
    await me.put(
        pathOf(activity, 'route'),
        createUploadForm(recording(pointsNorth(activity, 3000))),
    );
    await friend.post(pathOf(activity, 'cheers'));
    await comment(friend, activity, `@${me.handle} bring water`);
    const advert = await comment(member, activity, longest('Buy ', COMMENT_LIMITS.body));
    await report(friend, 'comment', advert);
    await linkTo(me, activity);
    return activity;
}

async function playLastWeek(server, host, partners) {
    const activity = await postActivity(host, longActivity('Last week at ', RUN));
    await enrol(activity, partners);
    await withConnection(server.databaseUrl, (client) =>
        client.query("update activities set start_at = $2, status = 'completed' where id = $1", [
            activity.id,
            hoursFromNow(-7 * 24),
        ]),
    );
}

/** Gives `me` something to see on every screen, with each text as long as the rules allow. */
export async function fillWithLongNames(server, newPerson) {
    const [me, friend, member, asker, stranger, pest] = await Promise.all(
        ['Ana Maria ', 'Ben', 'Cleo ', 'Dev ', 'Eva ', 'Finn '].map((name) =>
            newPerson({
                displayName: longest(name, DISPLAY_NAME_LENGTH),
                handle: randomBytes(4).toString('hex').padStart(HANDLE_LENGTH.max, 'w'),
                sports: SPORTS,
            }),
        ),
    );
    await befriend(me, friend);
    await befriend(me, member);
    await befriend(friend, member);
    await asker.post('/friends/requests', { userId: me.id });
    await me.post('/blocks', { userId: pest.id });
    await me.post('/me/calendar');

    const group = await createGroup(me, {
        name: longest('Early Birds of ', GROUP_LIMITS.name),
        description: longest('We meet at dawn. ', GROUP_LIMITS.description),
        type: 'moderated',
        members: [friend, member],
    });
    await appointModerator(me, group, friend);
    await asker.post(groupPath(group, 'join'));

    await playLastWeek(server, me, [friend, stranger]);
    const [{ seriesId }] = await postSeries(friend, longActivity('Weekly dip at '));
    const unwanted = await postActivity(member, longActivity('Hill repeats at '));
    await me.post('/hides', { targetType: 'activity', targetId: unwanted.id });
    const activity = await postBusyActivity({ me, friend, member, asker }, group);

    return { me, ids: { activityId: activity.id, groupId: group.id, userId: friend.id, seriesId } };
}
