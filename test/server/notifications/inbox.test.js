import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NOTIFICATION_TYPES } from '@turnout/rules/notifications.js';
import { notify } from '../../../server/notifications/notify.js';
import { DAY_MS } from '../../../server/time.js';
import { idsOf, postActivity } from '../../support/activities.js';
import { signUp, signUpMany } from '../../support/people.js';
import { enrol } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

async function hostOf(guestCount) {
    const [host, ...guests] = await signUpMany(server, guestCount + 1);
    const run = await postActivity(host);
    await enrol(run, guests);
    return { host, guests, run };
}

test('a notification says who did what to which activity, and its actor gets none', async () => {
    const { host, guests, run } = await hostOf(1);
    const [{ id, handle, displayName }] = guests;
    const [notice] = await host.list('/notifications');

    assert.deepEqual(notice, {
        id: notice.id,
        createdAt: notice.createdAt,
        userId: host.id,
        type: 'join',
        targetId: run.id,
        activityId: run.id,
        groupId: null,
        read: false,
        actor: { id, handle, displayName, photoUrl: null },
        activityTitle: run.title,
        activityStartAt: run.startAt,
        groupName: null,
        commentBody: null,
        targetGone: false,
    });
    assert.deepEqual(await guests[0].list('/notifications'), []);
});

test('the list pages newest first, and each page counts all that are unread', async () => {
    const { host, guests } = await hostOf(5);
    const notices = await host.list('/notifications', { limit: 2 });

    assert.deepEqual(
        notices.map(({ actor }) => actor.id),
        idsOf(guests).reverse(),
    );
    assert.equal((await host.get('/notifications', { limit: 2 })).unreadCount, 5);
});

test('a person marks some or all of their own notifications read', async () => {
    const { host, guests } = await hostOf(3);
    const ids = idsOf(await host.list('/notifications'));
    async function unread() {
        const { items, unreadCount } = await host.get('/notifications', { unread: 1 });
        assert.equal(unreadCount, items.length);
        return idsOf(items);
    }

    await guests[0].post('/notifications/read', { ids });
    await host.post('/notifications/read', { ids: [] });
    assert.deepEqual(await unread(), ids);
    await host.post('/notifications/read', { ids: [ids[0]] });
    assert.deepEqual(await unread(), ids.slice(1));
    await host.post('/notifications/read');
    assert.deepEqual(await unread(), []);
    assert.deepEqual(idsOf(await host.list('/notifications', { unread: 0 })), ids);
});

test('each type can be switched off and on by itself', async () => {
    const person = await signUp(server);
    const reaches = async (type) =>
        (await notify(server.db, { type, to: [person.id], targetId: person.id })).length === 1;

    for (const type of NOTIFICATION_TYPES) {
        await person.patch('/notifications/settings', { [type]: false });
        const settings = await person.get('/notifications/settings');
        assert.deepEqual(
            NOTIFICATION_TYPES.filter((each) => !settings[each]),
            [type],
        );
        assert.equal(await reaches(type), false);
        await person.patch('/notifications/settings', { [type]: true });
        assert.equal(await reaches(type), true);
    }
    await assert.rejects(person.patch('/notifications/settings', { joins: false }), {
        status: 400,
    });
});

test('notifications are forgotten after 180 days', async () => {
    const { host } = await hostOf(1);
    async function keptAfter(days) {
        server.clock.set(Date.now() + days * DAY_MS);
        await server.runJob('forget_old_notifications');
        server.clock.reset();
        return (await host.list('/notifications')).length;
    }

    assert.equal(await keptAfter(179), 1);
    assert.equal(await keptAfter(181), 0);
});
