import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postActivity } from '../../support/activities.js';
import { appointModerator, createGroup, groupPath } from '../../support/groups.js';
import { follow, linkTo, makeAddress, visit } from '../../support/links.js';
import { befriend, signUpMany } from '../../support/people.js';
import { enrol, pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

const ALLOWED = [201, 200, 204];
const FORBIDDEN = [403, 403, 403];

async function answersTo(person, path) {
    const statuses = [];
    for (const method of ['POST', 'GET', 'DELETE'])
        statuses.push((await person.send(method, path)).status);
    return statuses;
}

test('only the people who run an activity or group make, read and revoke its link', async () => {
    const [owner, moderator, host, cohost, going, outsider] = await signUpMany(server, 6);
    const group = await createGroup(owner, { members: [moderator, host, cohost, going] });
    await appointModerator(owner, group, moderator);
    const activity = await postActivity(host, { groupId: group.id, visibility: 'group' });
    await enrol(activity, [cohost, going]);
    await host.put(pathOf(activity, 'cohosts', cohost.id));

    for (const [role, person, ofActivity, ofGroup] of [
        ['owner', owner, ALLOWED, ALLOWED],
        ['moderator', moderator, ALLOWED, ALLOWED],
        ['host', host, ALLOWED, FORBIDDEN],
        ['co-host', cohost, ALLOWED, FORBIDDEN],
        ['participant', going, FORBIDDEN, FORBIDDEN],
        ['outsider', outsider, [404, 404, 404], FORBIDDEN],
    ]) {
        assert.deepEqual(await answersTo(person, pathOf(activity, 'link')), ofActivity, role);
        assert.deepEqual(await answersTo(person, groupPath(group, 'link')), ofGroup, role);
    }
});

for (const [kind, pathFor] of Object.entries({
    "an activity's link": async (person) => pathOf(await postActivity(person), 'link'),
    "a group's link": async (person) => groupPath(await createGroup(person), 'link'),
    'a calendar feed': () => '/me/calendar',
})) {
    test(`${kind} is made once, and never comes back once revoked`, async () => {
        const [person] = await signUpMany(server, 1);
        const path = await pathFor(person);
        assert.deepEqual(await person.get(path), { url: null });

        const [url, twin] = await Promise.all([1, 2].map(() => makeAddress(person, path)));
        assert.equal(twin, url);
        assert.deepEqual(await person.get(path), { url });
        assert.equal((await visit(url)).status, 200);

        await person.delete(path);
        await person.delete(path);
        assert.deepEqual(await person.get(path), { url: null });
        assert.notEqual(await makeAddress(person, path), url);
        assert.equal((await visit(url)).status, 404);
    });
}

test('a link opens an activity only for people who could see it anyway', async () => {
    const [host, friend, stranger, blocked] = await signUpMany(server, 4);
    await befriend(host, friend);
    await host.post('/blocks', { userId: blocked.id });
    const activity = await postActivity(host);
    const url = await linkTo(host, activity);

    assert.deepEqual(await follow(stranger, url), { activityId: activity.id, groupId: null });
    await assert.rejects(follow(blocked, url), { status: 404 });

    await host.patch(pathOf(activity), { visibility: 'friends' });
    assert.equal((await follow(friend, url)).activityId, activity.id);
    await assert.rejects(follow(stranger, url), { status: 404 });

    await host.delete(pathOf(activity, 'link'));
    await assert.rejects(follow(friend, url), { status: 404 });
});

test('a link skips neither the approval of a host nor that of a moderator', async () => {
    const [host, newcomer] = await signUpMany(server, 2);
    const activity = await postActivity(host, { needsApproval: true });
    const group = await createGroup(host, { type: 'moderated' });

    const { activityId } = await follow(newcomer, await linkTo(host, activity));
    const { groupId } = await follow(newcomer, await makeAddress(host, groupPath(group, 'link')));

    assert.equal((await newcomer.post(`/activities/${activityId}/join`)).myStatus, 'requested');
    assert.equal((await newcomer.post(`/groups/${groupId}/join`)).myStatus, 'requested');
});
