import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postActivity } from '../../support/activities.js';
import { createGroup } from '../../support/groups.js';
import { signUpMany } from '../../support/people.js';
import { enrol, pathOf } from '../../support/seats.js';
import { datesOf, postSeries } from '../../support/series.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

test('who may edit, cancel and choose the audience', async (t) => {
    const people = await signUpMany(server, 6);
    const [host, cohost, owner, moderator, guest] = people;
    const { id: groupId } = await createGroup(owner, { members: [host, cohost, moderator, guest] });
    await owner.patch(`/groups/${groupId}/members/${moderator.id}`, { role: 'moderator' });
    const { id: otherGroupId } = await createGroup(owner, { members: [host, cohost, moderator] });

    // The answers for the host, a co-host, the group's owner, a moderator, a guest and an outsider.
    const actions = [
        [
            'edit',
            'PATCH',
            [],
            { title: 'Renamed', visibility: 'group' },
            [200, 200, 200, 200, 403, 404],
        ],
        ['cancel', 'POST', ['cancel'], {}, [200, 200, 200, 200, 403, 404]],
        [
            'change visibility',
            'PATCH',
            [],
            { visibility: 'public' },
            [200, 403, 403, 403, 403, 404],
        ],
        ['change group', 'PATCH', [], { groupId: otherGroupId }, [200, 403, 403, 403, 403, 404]],
    ];
    for (const [name, method, route, body, expected] of actions) {
        await t.test(name, async () => {
            const statuses = [];
            for (const person of people) {
                const activity = await postActivity(host, { groupId, visibility: 'group' });
                await enrol(activity, [cohost, guest]);
                await host.put(pathOf(activity, 'cohosts', cohost.id));
                statuses.push((await person.send(method, pathOf(activity, ...route), body)).status);
            }
            assert.deepEqual(statuses, expected);
        });
    }
});

test('all future reaches only the dates that a co-host manages', async () => {
    const [host, cohost] = await signUpMany(server, 2);
    const dates = await postSeries(host, { weeks: 4 });
    for (const date of [dates[0], dates[2]]) {
        await enrol(date, [cohost]);
        await host.put(pathOf(date, 'cohosts', cohost.id));
    }

    await cohost.patch(pathOf(dates[0]), { title: 'Hills', scope: 'future' });
    await cohost.post(pathOf(dates[0], 'cancel'), { scope: 'future' });
    assert.deepEqual(
        (await datesOf(host, dates[0].seriesId)).map(({ title, status }) => `${title} ${status}`),
        ['Hills cancelled', 'Morning run scheduled', 'Hills cancelled', 'Morning run scheduled'],
    );
});
