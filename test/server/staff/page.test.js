import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursFromNow, postActivity } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { signUp, signUpMany } from '../../support/people.js';
import { report } from '../../support/reports.js';
import { pathOf } from '../../support/seats.js';
import { ADMIN_TOKEN, startTestServer } from '../../support/server.js';

const server = await startTestServer();
const guessedAt = await startTestServer();

function submit({ url }, path, fields, headers) {
    const body = new URLSearchParams(fields);
    return fetch(url + path, { method: 'POST', body, headers, redirect: 'manual' });
}

async function signInAsStaff() {
    const { headers } = await submit(server, '/admin/sign-in', { token: ` ${ADMIN_TOKEN}\n` });
    const [cookie] = headers.get('set-cookie').split(';');
    const open = (at = server, query = {}) => createClient(at).get('/admin', query, { cookie });
    const [, formKey] = /name="formKey" value="(.+?)"/.exec(await open());
    return { cookie, formKey, open };
}

test('there are no staff routes where no token is set', async () => {
    const client = createClient(await server.addInstance({ adminToken: undefined }), ADMIN_TOKEN);
    for (const path of ['/admin', '/admin/suspended', '/admin/reports', '/admin/suspensions']) {
        await assert.rejects(client.get(path), { status: 404 });
    }
    await assert.rejects(client.post('/admin/sign-in', { token: '' }), { status: 404 });
});

test("reports are grouped by target, people's text stays text, and Dismiss settles all", async () => {
    const markup = '<i>"x"</i>';
    const [host, ...reporters] = await signUpMany(server, 3, { displayName: markup });
    const activity = await postActivity(host, { title: markup, placeLabel: markup });
    const first = await report(reporters[0], 'activity', activity, { note: markup });
    await report(reporters[0], 'user', host);
    await report(reporters[1], 'activity', activity);
    const { cookie, formKey, open } = await signInAsStaff();

    const page = await open();
    assert.deepEqual(page.match(/\d reports?/g), ['2 reports', '1 report']);
    assert.ok(page.includes('&lt;i&gt;&quot;x&quot;') && !page.includes('<i>'));
    const [, cursor] = /\?cursor=(.+?)"/.exec(await open(server, { limit: 1 }));
    assert.deepEqual((await open(server, { cursor })).match(/\d reports?/g), ['1 report']);

    const fields = { formKey, reportId: first.id, choice: 'dismiss' };
    assert.equal((await submit(server, '/admin/decide', fields, { cookie })).status, 303);
    assert.deepEqual((await open()).match(/\d reports?/g), ['1 report']);
});

test("a form needs its own session's key, and must come from this site", async () => {
    const host = await signUp(server);
    const activity = await postActivity(host);
    const { id } = await report(await signUp(server), 'activity', activity);
    const [{ cookie, formKey }, other] = [await signInAsStaff(), await signInAsStaff()];

    for (const [fields, headers] of [
        [{}, { cookie }],
        [{ formKey }, {}],
        [{ formKey: other.formKey }, { cookie }],
        [{ formKey }, { cookie, 'sec-fetch-site': 'same-site' }],
    ]) {
        const form = { reportId: id, choice: 'action', ...fields };
        assert.equal((await submit(server, '/admin/decide', form, headers)).status, 403);
    }
    assert.equal((await host.get(pathOf(activity))).status, 'scheduled');
});

test('a session works on every instance, until it expires or the token changes', async (t) => {
    const { open } = await signInAsStaff();

    assert.match(await open(await server.addInstance()), /Open reports/);
    assert.match(await open(await server.addInstance({ adminToken: 'another' })), /Staff token/);
    server.clock.set(hoursFromNow(9));
    t.after(server.clock.reset);
    assert.match(await open(), /Staff token/);
});

test('the cookie holds no token, and is kept from scripts, other sites and plain http', async () => {
    const published = await server.addInstance({ publicUrl: 'https://example.org/turnout' });
    const { headers } = await submit(published, '/admin/sign-in', { token: ADMIN_TOKEN });
    const [cookie, ...attributes] = headers.get('set-cookie').split('; ');

    assert.ok(!cookie.includes(ADMIN_TOKEN));
    assert.deepEqual(attributes, ['Path=/turnout/admin', 'HttpOnly', 'Secure', 'SameSite=Strict']);
});

test('wrong tokens are limited on the page and the API together, and right ones are not', async () => {
    const list = (token) => createClient(guessedAt, token).get('/admin/reports');
    for (let attempt = 0; attempt < 40; attempt += 1) await list(ADMIN_TOKEN);
    for (let attempt = 0; attempt < 15; attempt += 1) {
        await assert.rejects(list('wrong'), { status: 401 });
        assert.equal((await submit(guessedAt, '/admin/sign-in', { token: 'wrong' })).status, 401);
    }

    await assert.rejects(list(ADMIN_TOKEN), { status: 429 });
    const { status, headers } = await submit(guessedAt, '/admin/sign-in', { token: ADMIN_TOKEN });
    assert.deepEqual([status, headers.has('retry-after')], [429, true]);
});
