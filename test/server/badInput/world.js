import { randomUUID } from 'node:crypto';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { createGroup } from '../../support/groups.js';
import { befriend, signUp, signUpMany } from '../../support/people.js';

/** Stands in everything that the caller has no right to: text, the hidden pin, a home area. */
export const PRIVATE = /PRIVATE|41\.881234|87\.631234|\b41\.77\b/;

/** A caller with things of their own, beside an owner whose private things' ids they have learnt. */
export async function buildWorld(server) {
    const owner = await signUp(server, { homeLat: 41.77 });
    const [caller, friend, asker] = await signUpMany(server, 3);
    await befriend(caller, friend);
    const downtown = { lat: 41.88, lng: -87.63 };
    const secret = { ...downtown, title: 'PRIVATE', placeLabel: 'PRIVATE' };
    const recurrence = { weekdays: [2], untilDate: hoursFromNow(400).slice(0, 10) };

    const groups = [
        await createGroup(caller, { members: [friend, asker] }),
        await createGroup(owner, { ...downtown, type: 'moderated' }),
    ];
    const withheld = [
        await postActivity(owner, { ...secret, visibility: 'friends', recurrence }),
        await postActivity(owner, { ...secret, visibility: 'group', groupId: groups[1].id }),
        await postActivity(owner, {
            lat: 41.881234,
            lng: -87.631234,
            placeLabel: 'PRIVATE',
            needsApproval: true,
        }),
    ];
    const open = await postActivity(owner, { ...downtown, capacity: 3 });
    await owner.post(`/activities/${open.id}/held-seats`, { name: 'PRIVATE' });
    await owner.post('/reports', {
        targetType: 'user',
        targetId: caller.id,
        reason: 'spam',
        note: 'PRIVATE',
    });

    const own = await postActivity(caller, {
        recurrence,
        capacity: 3,
        paceGroups: [{ label: 'Steady', pace: '6:00' }],
    });
    const guarded = await postActivity(caller, {
        needsApproval: true,
        startAt: hoursFromNow(0.4),
        groupId: groups[0].id,
    });
    await friend.post(`/activities/${own.id}/join`);
    await asker.post(`/activities/${guarded.id}/join`);

    const comments = [await friend.post(`/activities/${own.id}/comments`, { body: 'Hello' })];
    for (const { id } of withheld)
        comments.push(await owner.post(`/activities/${id}/comments`, { body: 'PRIVATE' }));
    const requests = [
        await asker.post('/friends/requests', { userId: caller.id }),
        await caller.post('/friends/requests', { userId: owner.id }),
    ];

    const pools = [
        [/^paceGroup/, idsOf(own.paceGroups)],
        [/^activit/, idsOf([own, own, guarded, open, ...withheld])],
        [/^group/, idsOf(groups)],
        [/^series/, [own.seriesId, withheld[0].seriesId]],
        [/^comment/, idsOf(comments)],
        [/^requests/, idsOf(requests)],
        [/user|leader|attendee/i, idsOf([caller, friend, asker, owner])],
    ];
    const everything = [randomUUID(), ...pools.flatMap(([, ids]) => ids)];

    function idFor(name, draw) {
        const pool =
            (draw >= 100 && pools.find(([pattern]) => pattern.test(name))?.[1]) || everything;
        return pool[draw % pool.length];
    }
    return { caller, idFor };
}
