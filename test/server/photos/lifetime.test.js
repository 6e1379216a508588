import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursFromNow, postActivity } from '../../support/activities.js';
import { signUp, signUpMany } from '../../support/people.js';
import { photoStatus, uploadPhoto } from '../../support/photos.js';
import { enrol, pathOf } from '../../support/seats.js';
import { postSeries } from '../../support/series.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();

const uploadMany = (person, length) =>
    Promise.all(Array.from({ length }, () => uploadPhoto(person)));
const statusesOf = (urls) => Promise.all(urls.map(photoStatus));

test('a person attaches up to four of their own uploads, in order', async () => {
    const [owner, other] = await signUpMany(server, 2);
    const five = await uploadMany(owner, 5);
    const photoUrls = five.slice(1);
    await assert.rejects(postActivity(owner, { photoUrls: five }), { status: 400 });
    assert.deepEqual((await postActivity(owner, { photoUrls })).photoUrls, photoUrls);

    for (const photoUrl of [five[0], five[1], 'https://elsewhere.example/me.jpg']) {
        await assert.rejects(postActivity(other, { photoUrls: [photoUrl] }), { status: 400 });
        await assert.rejects(other.patch('/me', { photoUrl }), { status: 400 });
    }
});

test('a photo is gone once its last activity or profile drops it', async () => {
    const host = await signUp(server);
    const [kept, dropped, avatar] = await uploadMany(host, 3);
    const [first, second] = await postSeries(host, { photoUrls: [kept, dropped] });
    await host.patch('/me', { photoUrl: avatar });

    await host.patch(pathOf(first), { photoUrls: [kept] });
    await host.patch('/me', { photoUrl: avatar });
    assert.deepEqual(await statusesOf([kept, dropped, avatar]), [200, 200, 200]);

    await host.patch(pathOf(second), { photoUrls: [kept], scope: 'future' });
    await host.patch('/me', { photoUrl: null });
    assert.deepEqual(
        await statusesOf([kept, dropped, `${dropped}?size=thumb`, avatar]),
        [200, 404, 404, 404],
    );
});

test('a cached copy is confirmed only while the photo lasts, from any origin', async () => {
    const person = await signUp(server);
    const { photoUrl } = await person.patch('/me', { photoUrl: await uploadPhoto(person) });
    const { headers } = await fetch(photoUrl, { method: 'HEAD' });
    assert.equal(headers.get('cache-control'), 'private, no-cache');
    assert.equal(headers.get('cross-origin-resource-policy'), 'cross-origin');

    const recheck = () => fetch(photoUrl, { headers: { 'if-none-match': headers.get('etag') } });
    assert.equal((await recheck()).status, 304);
    await person.patch('/me', { photoUrl: await uploadPhoto(person) });
    assert.equal((await recheck()).status, 404);
});

test('an upload that is attached to nothing is removed after a day', async (t) => {
    t.after(server.clock.reset);
    const person = await signUp(server);
    const urls = await uploadMany(person, 3);
    await postActivity(person, { photoUrls: [urls[0]] });
    await person.patch('/me', { photoUrl: urls[1] });

    for (const [hours, status] of [
        [23, 200],
        [25, 404],
    ]) {
        server.clock.set(hoursFromNow(hours));
        await server.runJob('remove_abandoned_uploads');
        assert.deepEqual(await statusesOf(urls), [200, 200, status]);
    }
    await assert.rejects(person.patch('/me', { photoUrl: urls[2] }), {
        fields: { photoUrl: 'Upload this photo again' },
    });
});

test("a co-host adds to the host's photos, and takes only their own when they delete their account", async () => {
    const [host, cohost] = await signUpMany(server, 2);
    const photoUrls = [await uploadPhoto(host), await uploadPhoto(cohost)];
    const activity = await postActivity(host, { photoUrls: [photoUrls[0]] });
    await enrol(activity, [cohost]);
    await host.put(pathOf(activity, 'cohosts', cohost.id));
    assert.deepEqual((await cohost.patch(pathOf(activity), { photoUrls })).photoUrls, photoUrls);

    await cohost.delete('/me');
    assert.deepEqual((await host.get(pathOf(activity))).photoUrls, [photoUrls[0]]);
    assert.deepEqual(await statusesOf(photoUrls), [200, 404]);
});
