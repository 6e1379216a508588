import { enrol, pathOf } from '../../../test/support/seats.js';
import { next } from '../calendar.js';
import { PLACES } from '../places.js';

const HIKE_REQUESTS = {
    owen: 'Did the Palos loop twice last autumn. I can drive three from Logan Square.',
    linh: 'New to hiking, but I walk six miles most weekends. Would that be enough?',
    ruth: null,
};

async function fullGame({ maya, omar, elena, lucas, ingrid }) {
    const game = await maya.post('/activities', {
        sport: 'padel',
        title: 'After-work padel four',
        description: 'The court is booked and split four ways. I bring the balls.',
        ...next('Mon 18:00'),
        ...PLACES.union,
        durationMin: 90,
        paceLevel: 'moderate',
        capacity: 4,
        visibility: 'public',
    });
    await maya.post(pathOf(game, 'held-seats'), { name: 'Chidi from work' });
    await enrol(game, [omar, elena, lucas, ingrid]);
    return game;
}

async function hikeWithRequests({ maya, sam, zoe, ...others }) {
    const hike = await maya.post('/activities', {
        sport: 'hike',
        title: 'Small-group woods hike',
        description: 'Quiet river trails at a talking pace. Tell me a little about yourself.',
        ...next('Sun 14:00'),
        ...PLACES.labagh,
        durationMin: 150,
        paceLevel: 'easy',
        capacity: 6,
        visibility: 'public',
        needsApproval: true,
    });
    await enrol(hike, [sam, zoe]);
    for (const { id } of [sam, zoe]) await maya.post(pathOf(hike, 'participants', id, 'approve'));
    for (const [handle, message] of Object.entries(HIKE_REQUESTS)) {
        await enrol(hike, [others[handle]], { message });
    }
    return hike;
}

async function clubRun(people) {
    const { diego, hana } = people;
    const packs = [
        ['Chatty', '11:00/mi', 'aisha arjun'],
        ['Steady', '9:15/mi', 'hana noah ingrid owen lucas'],
        ['Tempo', '7:40/mi', 'kofi marcus'],
    ].map(([label, pace, handles]) => ({
        group: { label, pace },
        runners: handles.split(' ').map((handle) => people[handle]),
    }));
    const run = await diego.post('/activities', {
        sport: 'run',
        title: 'Club 10K in three pace groups',
        description: 'One warm-up, three groups, one coffee afterwards. Nobody is left behind.',
        ...next('Sat 09:30'),
        ...PLACES.buckingham,
        durationMin: 75,
        paceLevel: 'moderate',
        visibility: 'public',
        paceGroups: packs.map(({ group }) => group),
    });
    for (const [index, { runners }] of packs.entries()) {
        await enrol(run, runners, { paceGroupId: run.paceGroups[index].id });
    }
    await diego.put(pathOf(run, 'cohosts', hana.id));
    await diego.patch(pathOf(run), {
        paceGroups: packs.map(({ group, runners }) => ({ ...group, leaderId: runners[0].id })),
    });

    for (const friend of await diego.list(pathOf(run, 'invitees'))) {
        await diego.post(pathOf(run, 'invitations'), { userIds: [friend.id] });
    }
    return run;
}

/** A run with pace groups and invitations, a waitlist behind a held seat, and requests to approve. */
export async function seed({ people, activities, hoursAgo }) {
    for (const [index, arrange] of [clubRun, fullGame, hikeWithRequests].entries()) {
        const activity = await hoursAgo(47 - index, () => arrange(people));
        activities[activity.title] = await people[activity.host.handle].get(pathOf(activity));
    }
}
