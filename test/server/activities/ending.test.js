import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { hoursFromNow, postActivity } from '../../support/activities.js';
import { noticesOf, signUp, signUpMany } from '../../support/people.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
afterEach(server.clock.reset);

test('a cancelled activity stays in the feed, marked, and its people are told once', async () => {
    const [host, guest, waiter, latecomer] = await signUpMany(server, 4, { homeLat: 5 });
    const path = `/activities/${(await postActivity(host, { capacity: 2 })).id}`;
    await guest.post(`${path}/join`);
    await waiter.post(`${path}/waitlist`);

    await host.post(`${path}/cancel`);
    await host.post(`${path}/cancel`);
    for (const person of [guest, waiter])
        assert.equal((await noticesOf(person, 'activity_cancelled')).length, 1);
    assert.deepEqual(
        (await latecomer.list('/activities')).map(({ status }) => status),
        ['cancelled'],
    );
    await assert.rejects(latecomer.post(`${path}/join`), { code: 'cancelled' });
    await assert.rejects(host.patch(path, { title: 'Back on' }), { code: 'cancelled' });
});

test('the job completes what has ended, and nothing else', async () => {
    const host = await signUp(server);
    const activities = await Promise.all(
        [60, 60, 120].map((durationMin) => postActivity(host, { durationMin })),
    );
    await host.post(`/activities/${activities[1].id}/cancel`);

    server.clock.set(hoursFromNow(25.5));
    await server.runJob('complete_activities');
    const statuses = await Promise.all(
        activities.map(async ({ id }) => (await host.get(`/activities/${id}`)).status),
    );
    assert.deepEqual(statuses, ['completed', 'cancelled', 'scheduled']);
    assert.equal(server.app.jobs.get('complete_activities').cron, '*/15 * * * *');
});

test('an activity can change until it ends, and not after, even before the job has run', async () => {
    const host = await signUp(server);
    const { id, startAt } = await postActivity(host);

    server.clock.set(hoursFromNow(24.5));
    assert.equal(
        (await host.patch(`/activities/${id}`, { startAt, durationMin: 90 })).durationMin,
        90,
    );
    server.clock.set(hoursFromNow(26));
    await assert.rejects(host.patch(`/activities/${id}`, { title: 'Too late' }), {
        code: 'completed',
    });
    await assert.rejects(host.post(`/activities/${id}/cancel`), { code: 'completed' });
});
