import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { CLOSE_CODES } from '@turnout/rules/realtime.js';
import { postActivity } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { signUp } from '../../support/people.js';
import { pathOf } from '../../support/seats.js';
import { openSocket } from '../../support/socket.js';
import { eventually, startCluster } from './cluster.js';

const { instances, proxy, select, holdUp } = await startCluster();
const [first, second] = instances;

const healthOf = async (instance) => (await createClient(instance).send('GET', '/health')).status;

test('two instances that start together apply each migration once', async () => {
    const files = await readdir(new URL('../../../server/migrations', import.meta.url));
    const applied = await select('select name from migrations order by name');

    assert.deepEqual(
        applied.map(({ name }) => `${name}.sql`),
        files.sort(),
    );
    for (const instance of instances) assert.equal(await healthOf(instance), 204);
});

test('SIGTERM closes sockets cleanly, finishes the requests under way and exits', async () => {
    const host = await signUp(first);
    const socket = await openSocket(first, host);
    let posting;
    let exiting;

    const startPosting = () => void (posting = postActivity(host));
    await holdUp('participations', startPosting, async () => {
        exiting = first.stop();
        assert.equal(await socket.closed, CLOSE_CODES.serverStopping);
    });

    const run = await posting;
    assert.equal(await exiting, 0);
    assert.equal((await createClient(second, host.token).get(pathOf(run))).myStatus, 'going');
});

test('the remaining instance loses the database during a job, and runs jobs again', async () => {
    const addJob = () =>
        select("select id from graphile_worker.add_job('forget_old_notifications')");
    await holdUp('notifications', addJob, async () => {
        proxy.cut('reset');
        // Long enough for the worker to fail at recording how the job ended.
        await sleep(500);
    }).finally(proxy.restore);

    const [{ id }] = await addJob();
    await eventually(
        async () =>
            (await select(`select from graphile_worker.jobs where id = ${id}`)).length === 0,
    );
    assert.equal(await healthOf(second), 204);
});
