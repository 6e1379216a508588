import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CLOSE_CODES } from '@turnout/rules/realtime.js';
import { createClient } from '../../support/client.js';
import { noticesOf, signUp, signUpMany } from '../../support/people.js';
import { openSocket } from '../../support/socket.js';
import { startCluster } from './cluster.js';
import { underLoad } from './load.js';

const { instances, proxy } = await startCluster();
const [first, second] = instances;

async function assertUnavailable(request) {
    const start = performance.now();
    await assert.rejects(request, { status: 503, code: 'unavailable' });
    assert.ok(performance.now() - start < 5000);
}

for (const how of ['reset', 'silence']) {
    test(`after a ${how} of the database, requests get a 503 in five seconds and nothing is lost`, async () => {
        const person = await signUp(first);
        const sockets = await Promise.all(instances.map((each) => openSocket(each, person)));
        const clients = instances.map((each) => createClient(each, person.token));

        await underLoad(instances, async () => {
            proxy.cut(how);
            const requests = clients.flatMap(({ get, post }) => [
                get('/health'),
                get('/activities'),
                post('/notifications/read'),
            ]);
            await Promise.all(requests.map(assertUnavailable)).finally(proxy.restore);
            await Promise.all(sockets.map(({ next }) => next('resync')));
        });
        for (const { get } of clients) assert.equal((await get('/me')).id, person.id);
    });

    test(`after a ${how} of the listener, sockets resync and signed-out ones close`, async () => {
        const [reader, leaver, early, late] = await signUpMany(first, 4);
        const [kept, ended] = [await openSocket(second, reader), await openSocket(second, leaver)];

        proxy.cutListeners(how);
        await early.post('/friends/requests', { userId: reader.id });
        await leaver.delete('/auth/session');

        await kept.next('resync');
        assert.equal((await noticesOf(reader, 'friend_request')).length, 1);
        assert.equal(await ended.closed, CLOSE_CODES.sessionEnded);
        kept.frames.length = 0;
        await late.post('/friends/requests', { userId: reader.id });
        assert.equal((await kept.next('friend_request')).targetId, late.id);
    });
}

test('when an instance is killed, the other carries on and nothing is lost', () =>
    underLoad(instances, () => second.stop('SIGKILL')));
