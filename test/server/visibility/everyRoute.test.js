import assert from 'node:assert/strict';
import { test } from 'node:test';
import { activity as activitySchema } from '@turnout/rules/activities.js';
import * as fc from 'fast-check';
import { idsOf } from '../../support/activities.js';
import { routeTable } from '../../support/routes.js';
import { startTestServer } from '../../support/server.js';
import { buildSociety, plainRules, societies } from './society.js';

const { routes, plugin } = routeTable();
const server = await startTestServer({ plugins: [plugin] });
const READS_OF_ONE = routes.filter(({ name }) => name.startsWith('GET /activities/:id'));

test('the property below covers every route that lists activities', () => {
    const lists = routes.filter(
        ({ schema }) => schema?.response?.[200]?.shape?.items?.element === activitySchema,
    );
    assert.deepEqual(lists.map(({ url }) => url).sort(), [
        '/activities',
        '/groups/:id/activities',
        '/me/plans',
        '/series/:id/activities',
        '/users/:id/activities',
    ]);
});

async function checkViewer(viewer, { people, group, activities }, { sees, blocked }) {
    const client = people[viewer];
    const visible = activities.filter((activity) => sees(viewer, activity));
    const listed = visible.filter(({ hiddenFrom }) => !hiddenFrom.includes(viewer));
    const expectList = async (path, expected) =>
        assert.deepEqual(idsOf(await client.list(path)).sort(), idsOf(expected).sort(), path);

    await expectList('/activities?limit=7', listed);
    assert.equal((await client.get('/activities/pins')).total, listed.length);
    await expectList('/me/plans', visible);
    await expectList(
        `/groups/${group.id}/activities`,
        listed.filter(({ visibility }) => visibility === 'group'),
    );
    for (const [host, { id }] of people.entries()) {
        const path = `/users/${id}/activities`;
        if (blocked(viewer, host)) await assert.rejects(client.get(path), { status: 404 });
        else
            await expectList(
                path,
                listed.filter((activity) => activity.host === host && !activity.cancelled),
            );
    }

    const notices = await client.list('/notifications?limit=100');
    const sideChannels = JSON.stringify([
        notices.filter(({ type }) => type !== 'seat_lost').map(({ activity }) => activity),
        await client.get((await client.post('/me/calendar')).url),
        await client.get(`/groups/${group.id}`),
        await client.get('/hides'),
    ]);

    for (const activity of activities) {
        const dates = `/series/${activity.seriesId}/activities`;
        if (visible.includes(activity)) {
            assert.equal((await client.get(`/activities/${activity.id}`)).myStatus, 'going');
            await expectList(dates, listed.includes(activity) ? [activity] : []);
            continue;
        }
        assert.ok(!sideChannels.includes(activity.id));
        const paths = READS_OF_ONE.map(
            ({ url }) => `${url.replace(/:\w+/g, activity.id)}?visibility=public`,
        );
        await Promise.all(
            [dates, ...paths].map((path) =>
                assert.rejects(client.get(path), { status: 404 }, path),
            ),
        );
        await assert.rejects(client.post(`/activities/${activity.id}/join`), { status: 404 });
    }
}

test('every route agrees with a plain statement of the visibility rule', async () => {
    let homeLng = -170;
    await fc.assert(
        fc.asyncProperty(societies, async (plan) => {
            const society = await buildSociety(server, plan, {
                homeLat: 0,
                homeLng: (homeLng += 2),
            });
            const rules = plainRules(plan);
            await Promise.all(
                [...society.people.keys()].map((viewer) => checkViewer(viewer, society, rules)),
            );

            for (const activity of society.activities) {
                const { goingCount, status } = await society.people[activity.host].get(
                    `/activities/${activity.id}`,
                );
                const sighted = society.people.filter((_, viewer) => rules.sees(viewer, activity));
                if (status === 'scheduled')
                    assert.equal(goingCount, sighted.length, 'A seat goes with sight');
            }
        }),
        { seed: 3, numRuns: 6, endOnFailure: true },
    );
});
