import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postActivity } from '../../support/activities.js';
import { signUpMany } from '../../support/people.js';
import { report } from '../../support/reports.js';
import { enrol, pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

const exportOf = async (person) => ({ ...(await person.get('/me/export')), exportedAt: null });

test("other people's reports, blocks, hides and declines leave no mark", async () => {
    const [me, decliner, blocker] = await signUpMany(server, 3);
    const activity = await postActivity(me);
    const request = await me.post('/friends/requests', { userId: decliner.id });
    const before = await exportOf(me);

    await decliner.post(`/friends/requests/${request.id}/decline`);
    await decliner.post('/hides', { targetType: 'user', targetId: me.id });
    await report(blocker, 'user', me);
    await report(blocker, 'activity', activity);
    await blocker.post('/blocks', { userId: me.id });

    assert.equal(before.friendships.length, 1);
    assert.deepEqual(await exportOf(me), before);
});

test('a hidden meeting point stays rounded until approval, and goes with sight', async () => {
    const [host, me] = await signUpMany(server, 2);
    const hike = await postActivity(host, { needsApproval: true, lat: 41.88321, lng: -87.63219 });
    await enrol(hike, [me]);
    const known = async () => (await exportOf(me)).participations[0].activity;
    const place = ({ lat, lng, placeLabel }) => [lat, lng, placeLabel];

    assert.deepEqual(place(await known()), [41.88, -87.63, null]);
    assert.doesNotMatch(JSON.stringify(await exportOf(me)), /41\.883|87\.632|fountain/);

    await host.post(pathOf(hike, 'participants', me.id, 'approve'));
    assert.deepEqual(place(await known()), place(hike));

    await host.patch(pathOf(hike), { visibility: 'friends' });
    assert.equal(await known(), null);
});

test('it comes as a file that no cache keeps, and holds no token', async () => {
    const [me] = await signUpMany(server, 1);
    const { headers, body } = await me.send('GET', '/me/export');

    assert.equal(headers.get('content-disposition'), 'attachment; filename="turnout-data.json"');
    assert.equal(headers.get('cache-control'), 'no-store');
    assert.deepEqual(Object.keys(body.sessions[0]), ['lastUsedAt']);
    assert.doesNotMatch(JSON.stringify(body), /token|hash/i);
});

test("a host's decline leaves no mark either", async () => {
    const [host, asker] = await signUpMany(server, 2);
    const hike = await postActivity(host, { needsApproval: true });
    await asker.post(pathOf(hike, 'join'));
    const before = await exportOf(asker);

    await host.post(pathOf(hike, 'participants', asker.id, 'decline'));

    assert.deepEqual(await exportOf(asker), before);
});
