import { readFile } from 'node:fs/promises';
import { appointModerator, createGroup, groupPath } from '../../../test/support/groups.js';
import { next } from '../calendar.js';
import { PLACES } from '../places.js';

const GOING_TO_EACH = 3;

async function foundClub({ people, activities, hoursAgo, schedule }, club) {
    const { name, description, type } = club;
    const { lat, lng } = PLACES[club.place];
    const owner = people[club.owner];
    const members = [...club.moderators, ...club.members].map((handle) => people[handle]);
    const group = await hoursAgo(40 * 24, () =>
        createGroup(owner, { name, description, type, lat, lng, members }),
    );
    for (const handle of club.moderators) await appointModerator(owner, group, people[handle]);

    for (const { host, when, place, ...fields } of club.activities) {
        const body = { ...fields, ...next(when), ...PLACES[place], groupId: group.id };
        const activity = await hoursAgo(56, () => people[host].post('/activities', body));
        activities[activity.title] = activity;
        // A later step fills the public ones.
        if (activity.visibility === 'public') continue;
        for (const member of members.slice(-GOING_TO_EACH)) {
            await hoursAgo(56, () => member.post(`/activities/${activity.id}/join`));
        }
    }
    for (const [index, handle] of club.askers.entries()) {
        schedule(6 / (index + 1), () => people[handle].post(groupPath(group, 'join')));
    }
    return group;
}

export async function seed(context) {
    const { people, activities, schedule } = context;
    const groups = {};
    for (const club of JSON.parse(await readFile(new URL('../groups.json', import.meta.url)))) {
        groups[club.name] = await foundClub(context, club);
    }
    schedule(9, () =>
        people.marcus.post(`/activities/${activities['Saturday long run'].id}/shares`, {
            groupId: groups['Lakefront Run Club'].id,
        }),
    );
}
