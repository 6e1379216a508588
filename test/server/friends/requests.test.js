import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { idsOf } from '../../support/activities.js';
import { befriend, noticesOf, signUp, signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

const ask = (from, to) => from.post('/friends/requests', { userId: to.id });
const friendIds = async (person) => idsOf(await person.list('/friends'));

test('a request shows on both sides, and accepting it makes friends', async () => {
    const [ana, ben] = await signUpMany(server, 2);
    const request = await ask(ana, ben);
    assert.deepEqual(
        [request.requesterId, request.addresseeId, request.status, request.person.friendStatus],
        [ana.id, ben.id, 'pending', 'outgoing'],
    );

    const incoming = await ben.get('/friends/requests', { direction: 'incoming' });
    assert.equal(incoming.incomingCount, 1);
    assert.equal(incoming.items[0].person.friendRequestId, request.id);
    assert.deepEqual(await ben.list('/friends/requests', { direction: 'outgoing' }), []);
    assert.deepEqual(await ana.list('/friends/requests'), [request]);

    await ben.post(`/friends/requests/${request.id}/accept`);
    assert.deepEqual(await friendIds(ana), [ben.id]);
    assert.deepEqual(await friendIds(ben), [ana.id]);
    assert.deepEqual(await ana.list('/friends/requests'), []);
});

test('asking and accepting twice each notify once', async () => {
    const [ana, ben] = await signUpMany(server, 2);
    const [first, second] = await Promise.all([ask(ana, ben), ask(ana, ben)]);
    assert.deepEqual(first, second);
    const accept = () => ben.post(`/friends/requests/${first.id}/accept`);
    await Promise.all([accept(), accept()]);

    assert.equal((await ask(ana, ben)).status, 'accepted');
    assert.equal((await ask(ben, ana)).status, 'accepted');
    assert.equal((await noticesOf(ben, 'friend_request')).length, 1);
    assert.equal((await noticesOf(ana, 'friend_accepted')).length, 1);
});

test('two requests that cross make one friendship', async () => {
    const [ana, ben] = await signUpMany(server, 2);
    const answers = await Promise.all([ask(ana, ben), ask(ben, ana)]);

    assert.deepEqual(answers.map(({ status }) => status).sort(), ['accepted', 'pending']);
    assert.deepEqual(await friendIds(ana), [ben.id]);
    assert.deepEqual(await ben.list('/friends/requests'), []);
});

test('a declined person cannot tell, and asking again disturbs nobody', async () => {
    const [ana, ben] = await signUpMany(server, 2);
    const request = await ask(ana, ben);
    const anasView = () =>
        Promise.all(
            [
                '/friends/requests',
                `/users/${ben.id}`,
                `/users?q=${ben.handle}`,
                '/users/suggestions',
                '/notifications',
            ].map((path) => ana.get(path)),
        );
    const before = await anasView();

    await ben.post(`/friends/requests/${request.id}/decline`);
    await ben.post(`/friends/requests/${request.id}/decline`);
    assert.deepEqual(await anasView(), before);
    assert.deepEqual(await ask(ana, ben), request);

    await ana.delete(`/friends/${ben.id}`);
    assert.equal((await ask(ana, ben)).status, 'pending');
    assert.deepEqual(await ben.list('/friends/requests'), []);
    assert.equal((await noticesOf(ben, 'friend_request')).length, 1);
});

test('someone who declined can change their mind by asking', async () => {
    const [ana, ben] = await signUpMany(server, 2);
    await ben.post(`/friends/requests/${(await ask(ana, ben)).id}/decline`);

    assert.equal((await ask(ben, ana)).status, 'accepted');
    assert.deepEqual(await friendIds(ana), [ben.id]);
});

test('a withdrawn request cannot be accepted, and comes back without a new notification', async () => {
    const [ana, ben] = await signUpMany(server, 2);
    const { id } = await ask(ana, ben);
    await ana.delete(`/friends/${ben.id}`);

    assert.deepEqual(await ana.list('/friends/requests'), []);
    assert.deepEqual(await ben.list('/friends/requests'), []);
    await assert.rejects(ben.post(`/friends/requests/${id}/accept`), { status: 404 });

    await ask(ana, ben);
    assert.deepEqual(idsOf(await ben.list('/friends/requests')), [id]);
    assert.equal((await noticesOf(ben, 'friend_request')).length, 1);
});

test('a withdrawn request does not cross with a later one', async () => {
    const [ana, ben] = await signUpMany(server, 2);
    await ask(ana, ben);
    await ana.delete(`/friends/${ben.id}`);

    assert.equal((await ask(ben, ana)).status, 'pending');
    assert.deepEqual(await friendIds(ana), []);
    assert.equal((await ask(ana, ben)).status, 'accepted');
});

test('only the person asked can answer, and not after accepting', async () => {
    const [ana, ben, outsider] = await signUpMany(server, 3);
    const path = `/friends/requests/${(await ask(ana, ben)).id}`;

    for (const answer of ['accept', 'decline']) {
        await assert.rejects(ana.post(`${path}/${answer}`), { status: 403 });
        await assert.rejects(outsider.post(`${path}/${answer}`), { status: 404 });
    }
    await ben.post(`${path}/accept`);
    await assert.rejects(ben.post(`${path}/decline`), { code: 'already_friends' });
});

test('a request to oneself or to nobody is refused', async () => {
    const ana = await signUp(server);
    await assert.rejects(ask(ana, ana), { status: 400 });
    await assert.rejects(ask(ana, { id: randomUUID() }), { status: 404 });
});

test('friends page by name, and can be searched', async () => {
    const me = await signUp(server);
    const names = ['adam', 'Bea', 'Bea', 'Émile', 'Zoë'];
    for (const displayName of names.toReversed()) {
        await befriend(me, await signUp(server, { displayName }));
    }
    await signUp(server, { displayName: 'Emile the stranger' });
    const namesFor = async (query) =>
        (await me.list('/friends', query)).map(({ displayName }) => displayName);

    assert.deepEqual(await namesFor({ limit: 2 }), names);
    assert.deepEqual(await namesFor({ q: ' @EMI' }), ['Émile']);
    assert.deepEqual(await namesFor({ q: '@' }), names);
});
