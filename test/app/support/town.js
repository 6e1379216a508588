import { invitee, substitute } from '@turnout/rules/participation.js';
import { record, RECORD_WEEKS } from '@turnout/rules/record.js';
import { addDays } from '@turnout/rules/series.js';
import { track } from '@turnout/rules/tracks.js';
import { createMemoryServer } from '../../memoryServer';
import { page } from '../../memoryServer/store';
import { hoursFromNow, postActivity } from '../../support/activities';
import { comment } from '../../support/comments';
import { createGroup, groupPath } from '../../support/groups';
import { befriend, signUp } from '../../support/people';
import { pathOf } from '../../support/seats';

const LINK_TOKEN = 'a'.repeat(22);

const TRACK = track.parse({
    id: 'loop',
    distanceM: 2200,
    ascentM: 40,
    trimmedStart: true,
    trimmedEnd: false,
    outline: [[41.88, 41.89, 41.9].map((lat) => [lat, -87.63])],
    profile: [180, 220, 190].map((height, step) => [step * 1100, height]),
});

/** An in-memory server with four people who have done nothing yet. */
export async function gatherPeople() {
    const cast = { server: createMemoryServer() };
    for (const displayName of ['Ana Silva', 'Ben Okafor', 'Cleo Park', 'Dev Shah']) {
        const handle = displayName.split(' ')[0].toLowerCase();
        cast[handle] = await signUp(cast.server, { handle, displayName });
    }
    return cast;
}

function withEveryExtra(activity, leader) {
    return {
        ...activity,
        routeId: TRACK.id,
        seriesId: 'weekly',
        series: { id: 'weekly', weekdays: [2], untilDate: activity.startAt.slice(0, 10) },
        hasPaceGroups: true,
        paceGroups: [{ id: 'steady', label: 'Steady', pace: '6:00/km', leader, goingCount: 1 }],
    };
}

function recordWith(partner) {
    return record.parse({
        activityCount: 12,
        totalMinutes: 750,
        weeks: Array.from({ length: RECORD_WEEKS }, (_, week) => ({
            monday: addDays('2026-01-05', week * 7),
            count: week % 3,
        })),
        sports: [{ sport: 'run', count: 12 }],
        partners: [{ ...partner, count: 4 }],
    });
}

/**
 * Gives Ana something on every screen. `params` fills in links, and `otherAnswers` scripts the
 * routes that the in-memory server leaves out.
 */
export async function buildTown() {
    const { server, ana, ben, cleo, dev } = await gatherPeople();
    await befriend(ana, ben);
    await ana.post('/blocks', { userId: dev.id });
    const group = await createGroup(ana, { type: 'moderated', members: [ben] });
    await cleo.post(groupPath(group, 'join'));

    const photos = await Promise.all([ana.post('/uploads'), ana.post('/uploads')]);
    const run = await postActivity(ana, {
        // Soon enough for the roll call to be open.
        startAt: hoursFromNow(0.4),
        groupId: group.id,
        capacity: 4,
        description: 'Two laps of the park.',
        photoUrls: photos.map(({ url }) => url),
    });
    await ben.post(pathOf(run, 'join'));
    await comment(ben, run, '@ana bring water');
    await postActivity(ben, { sport: 'padel', title: 'Padel doubles' });
    const hills = await postActivity(cleo, { title: 'Hill repeats' });
    await ana.post('/hides', { targetType: 'activity', targetId: hills.id });

    const secret = { url: 'http://127.0.0.1/secret' };
    const bodies = {
        [pathOf(run)]: withEveryExtra(await ana.get(pathOf(run)), ben),
        [pathOf(run, 'route')]: TRACK,
        [pathOf(run, 'link')]: secret,
        '/me/calendar': secret,
        [`/links/${LINK_TOKEN}`]: { activityId: run.id, groupId: null },
        '/me/record': recordWith(ben),
        '/series/weekly/activities': page([run]),
        [pathOf(run, 'invitees')]: page([invitee.parse({ ...cleo, status: null })]),
        [pathOf(run, 'substitutes')]: page([
            substitute.parse({ ...cleo, status: null, timesTogether: 2 }),
        ]),
    };
    return {
        server,
        ana,
        params: {
            activityId: run.id,
            groupId: group.id,
            userId: ben.id,
            seriesId: 'weekly',
            token: LINK_TOKEN,
        },
        otherAnswers: Object.fromEntries(
            Object.entries(bodies).map(([path, body]) => [`GET ${path}`, () => [200, body]]),
        ),
    };
}
