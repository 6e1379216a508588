// A small random society, built through the API, beside a plain statement of who sees what in it.
import * as fc from 'fast-check';
import { hoursFromNow, postActivity } from '../../support/activities.js';
import { createGroup } from '../../support/groups.js';
import { befriend, signUpMany } from '../../support/people.js';

const SIZE = 5;
const anyone = fc.nat(SIZE - 1);
const pairs = (maxLength) =>
    fc.uniqueArray(fc.uniqueArray(anyone, { minLength: 2, maxLength: 2 }), {
        maxLength,
        selector: (pair) => pair.toSorted().join(),
    });

export const societies = fc.noBias(
    fc.record({
        friendships: pairs(8),
        members: fc.subarray([1, 2, 3, 4]),
        unfriendings: pairs(2),
        blocks: pairs(2),
        leavers: fc.subarray([1, 2, 3, 4], { maxLength: 1 }),
        hiddenHosts: pairs(2),
        hiddenActivities: fc.array(fc.tuple(anyone, fc.nat(14)), { maxLength: 4 }),
    }),
);

const holds = (list, one, other) => list.some(([a, b]) => a === one && b === other);
const links = (list, one, other) => holds(list, one, other) || holds(list, other, one);

export function plainRules(plan) {
    const blocked = (a, b) => links(plan.blocks, a, b);
    const friends = (a, b) =>
        links(plan.friendships, a, b) && !links(plan.unfriendings, a, b) && !blocked(a, b);
    const everyone = [...Array(SIZE).keys()];

    function sees(viewer, { host, visibility }) {
        if (viewer === host) return true;
        if (blocked(viewer, host)) return false;
        return {
            public: true,
            friends: friends(viewer, host),
            friends_of_friends:
                friends(viewer, host) ||
                everyone.some((via) => friends(viewer, via) && friends(via, host)),
            group:
                viewer === 0 || (plan.members.includes(viewer) && !plan.leavers.includes(viewer)),
        }[visibility];
    }
    return { sees, blocked };
}

/** Everyone posts to every audience and joins whatever they can. Then ties are cut. */
export async function buildSociety(server, plan, home) {
    const people = await signUpMany(server, SIZE, home);
    for (const [one, other] of plan.friendships) await befriend(people[one], people[other]);
    const group = await createGroup(people[0], {
        type: 'moderated',
        members: plan.members.map((member) => people[member]),
    });

    const startAt = hoursFromNow(48);
    const recurrence = { weekdays: [1, 2, 3, 4, 5, 6, 7], untilDate: startAt.slice(0, 10) };
    const activities = [];
    for (const visibility of ['public', 'friends', 'friends_of_friends', 'group']) {
        const groupId = visibility === 'group' ? group.id : null;
        for (const host of groupId ? [0, ...plan.members] : people.keys()) {
            const fields = { visibility, groupId, startAt, recurrence, timeZone: 'UTC' };
            const { id, seriesId } = await postActivity(people[host], fields);
            const cancelled = Boolean(groupId) && plan.leavers.includes(host);
            activities.push({ id, seriesId, host, visibility, cancelled, hiddenFrom: [] });
            await Promise.all(
                people.map((person) => person.send('POST', `/activities/${id}/join`)),
            );
        }
    }

    for (const [viewer, host] of plan.hiddenHosts) {
        await people[viewer].post('/hides', { targetType: 'user', targetId: people[host].id });
        for (const activity of activities)
            if (activity.host === host) activity.hiddenFrom.push(viewer);
    }
    for (const [viewer, index] of plan.hiddenActivities) {
        const { id, hiddenFrom } = activities[index];
        const { status } = await people[viewer].send('POST', '/hides', {
            targetType: 'activity',
            targetId: id,
        });
        if (status !== 404) hiddenFrom.push(viewer);
    }
    for (const [one, other] of plan.unfriendings)
        await people[one].delete(`/friends/${people[other].id}`);
    for (const [one, other] of plan.blocks)
        await people[one].post('/blocks', { userId: people[other].id });
    for (const leaver of plan.leavers) await people[leaver].post(`/groups/${group.id}/leave`);
    return { people, group, activities };
}
