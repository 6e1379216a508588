import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postActivity } from '../../support/activities.js';
import { createGroup, groupPath } from '../../support/groups.js';
import { befriend, noticesOf, signUpMany } from '../../support/people.js';
import { enrol, pathOf } from '../../support/seats.js';
import { postSeries } from '../../support/series.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

for (const [what, pathTo] of [
    ["its host's account", () => '/me'],
    ['its group', groupPath],
]) {
    test(`a series that loses ${what} tells each person once, whatever places they held`, async () => {
        const [host, ...members] = await signUpMany(server, 5);
        const [seated, mixed, waiting, invited] = members;
        const group = await createGroup(host, { members });
        const dates = await postSeries(host, {
            groupId: group.id,
            visibility: 'group',
            capacity: 2,
        });
        await enrol(dates[0], [seated, mixed, waiting]);
        await enrol(dates[1], [mixed, waiting]);
        await befriend(host, invited);
        await host.post(pathOf(dates[2], 'invitations'), { userIds: [invited.id] });

        await host.delete(pathTo(group));

        for (const member of members) {
            assert.equal((await noticesOf(member, 'activity_cancelled')).length, 1);
            assert.deepEqual(await noticesOf(member, 'seat_lost'), []);
        }
    });
}

test("a former friend does not get an activity back when its host's account goes", async () => {
    const [host, former] = await signUpMany(server, 2);
    await befriend(host, former);
    const run = await postActivity(host, { visibility: 'friends' });
    await enrol(run, [former]);
    await host.post(pathOf(run, 'cancel'));
    await host.delete(`/friends/${former.id}`);

    await host.delete('/me');

    await assert.rejects(former.get(pathOf(run)), { status: 404 });
});
