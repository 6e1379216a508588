import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CLOSE_CODES, MAX_SOCKETS_PER_PERSON } from '@turnout/rules/realtime.js';
import { notify } from '../../../server/notifications/notify.js';
import { publish } from '../../../server/realtime/publish.js';
import { postActivity } from '../../support/activities.js';
import { noticesOf, signIn, signUp, signUpMany } from '../../support/people.js';
import { pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';
import { openSocket } from '../../support/socket.js';

const server = await startTestServer();
const other = await server.addInstance();

/** Frames arrive in order, so once this one has, nothing earlier is still on its way. */
async function flush(person, socket) {
    await publish(server.db, { type: 'marker' }, [[person.id]]);
    await socket.next('marker');
}

test('an event reaches each of its person’s sockets on every instance, and nobody else', async () => {
    const [host, guest] = await signUpMany(server, 2);
    const run = await postActivity(host);
    const sockets = [await openSocket(server, host), await openSocket(other, host)];
    const guestSocket = await openSocket(other, guest);
    await guest.post(pathOf(run, 'join'));

    const [{ id, createdAt }] = await noticesOf(host, 'join');
    const event = {
        id,
        type: 'join',
        targetId: run.id,
        activityId: run.id,
        groupId: null,
        createdAt,
    };
    for (const socket of sockets) assert.deepEqual(await socket.next('join'), event);
    await flush(guest, guestSocket);
    assert.deepEqual(guestSocket.frames, []);
});

test('a write that rolls back, a muted type and an unseen activity send no event', async () => {
    const [host, reader] = await signUpMany(server, 2);
    const hidden = await postActivity(host, { visibility: 'friends' });
    const socket = await openSocket(other, reader);
    const notice = { to: [reader.id], actorId: host.id };

    await assert.rejects(
        server.db.transaction(async (tx) => {
            await notify(tx, { ...notice, type: 'friend_accepted' });
            throw new Error('Undone');
        }),
        /Undone/,
    );
    await notify(server.db, { ...notice, type: 'invitation', activityId: hidden.id });
    await reader.patch('/notifications/settings', { friend_request: false });
    await host.post('/friends/requests', { userId: reader.id });

    await flush(reader, socket);
    assert.deepEqual(socket.frames, []);
});

test('an event for thousands reaches the last of them', async () => {
    const person = await signUp(server);
    const socket = await openSocket(other, person);
    const [id, targetId, activityId, groupId] = Array.from({ length: 4 }, () => randomUUID());
    const crowd = Array.from({ length: 5000 }, () => [randomUUID(), randomUUID()]);
    const frame = {
        type: 'participant_removed',
        targetId,
        activityId,
        groupId,
        createdAt: new Date(),
    };

    await publish(server.db, frame, [...crowd, [person.id, id]]);
    assert.equal((await socket.next(frame.type)).id, id);
});

test('a socket needs a session', async () => {
    for (const token of ['', 'unknown', 'one&token=two']) {
        await assert.rejects(openSocket(server, { token }), /401/);
    }
});

test('signing out closes that session’s sockets on every instance, and deletion the rest', async () => {
    const phone = await signUp(server);
    const tablet = await signIn(server, phone.subject);
    const ended = [await openSocket(server, phone), await openSocket(other, phone)];
    const kept = await openSocket(other, tablet);

    await phone.delete('/auth/session');
    for (const { closed } of ended) assert.equal(await closed, CLOSE_CODES.sessionEnded);
    await flush(phone, kept);

    await tablet.delete('/me');
    assert.equal(await kept.closed, CLOSE_CODES.sessionEnded);
});

test('one socket too many closes the oldest', async () => {
    const person = await signUp(server);
    const sockets = [];
    while (sockets.length <= MAX_SOCKETS_PER_PERSON) sockets.push(await openSocket(server, person));

    assert.equal(await sockets[0].closed, CLOSE_CODES.tooManySockets);
    await flush(person, sockets[1]);
});

test('a small frame is ignored, and a large one closes the socket', async () => {
    const person = await signUp(server);
    const connection = await openSocket(server, person);
    connection.socket.send('{not json');
    await flush(person, connection);

    connection.socket.send('x'.repeat(2000));
    assert.equal(await connection.closed, 1009);
});

test('a reader that falls far behind is dropped', async () => {
    const person = await signUp(server);
    const [slow, quick] = [await openSocket(server, person), await openSocket(server, person)];
    const burst = Array(20).fill([person.id]);
    const rounds = 100;

    slow.socket.pause();
    for (let round = 0; round < rounds; round += 1) {
        await publish(server.db, { type: 'bulky', padding: 'x'.repeat(6000) }, burst);
        await flush(person, quick);
    }
    slow.socket.resume();

    assert.equal(await slow.closed, 1006);
    assert.equal(quick.frames.length, rounds * burst.length);
});

test('heartbeats reach a live socket, and one that stops answering is dropped', async () => {
    const brisk = await server.addInstance({ heartbeatMs: 300 });
    const person = await signUp(server);
    const live = await openSocket(brisk, person);
    const dead = await openSocket(brisk, person, { autoPong: false });

    assert.equal(await dead.closed, 1006);
    for (let beat = 0; beat < 4; beat += 1) await live.next('heartbeat');
});
