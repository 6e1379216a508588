import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursFromNow, idsOf, postActivity } from '../../support/activities.js';
import { createClient } from '../../support/client.js';
import { comment, threadOf } from '../../support/comments.js';
import { createGroup, groupPath } from '../../support/groups.js';
import { noticesOf, signUpMany } from '../../support/people.js';
import { photoStatus, uploadPhoto } from '../../support/photos.js';
import { decide, report } from '../../support/reports.js';
import { enrol, pathOf } from '../../support/seats.js';
import { postSeries } from '../../support/series.js';
import { ADMIN_TOKEN, startTestServer } from '../../support/server.js';

const server = await startTestServer();
const staff = createClient(server, ADMIN_TOKEN);

const listed = async ({ id }, query) =>
    (await staff.list('/admin/reports', query)).find((each) => each.id === id);

test('staff see a comment in context, and its words after its author removes it', async () => {
    const [host, author] = await signUpMany(server, 2);
    const group = await createGroup(host);
    const activity = await postActivity(host, { groupId: group.id });
    await comment(host, activity, 'Who is in?');
    const rude = await comment(author, activity, 'Rude words');
    const filed = await report(host, 'comment', rude);

    const { content, reporter, reportedUser } = await listed(filed);
    assert.deepEqual([reporter.id, reportedUser.id], [host.id, author.id]);
    assert.deepEqual(
        [content.text, content.activityTitle, content.groupName, content.earlierComments[0].body],
        ['Rude words', activity.title, group.name, 'Who is in?'],
    );

    await author.delete(`/comments/${rude.id}`);
    const later = await listed(filed, { status: 'open' });
    assert.deepEqual([later.content, later.reportedText], [null, 'Rude words']);
});

test('a dismissal changes nothing and can be reconsidered, while an action is final', async () => {
    const [author, reporter, other] = await signUpMany(server, 3);
    const activity = await postActivity(author);
    const rude = await comment(author, activity, 'Rude words');
    const filed = await report(reporter, 'comment', rude);
    const fellow = await report(other, 'comment', rude);

    assert.equal((await decide(staff, filed, 'dismissed')).status, 'dismissed');
    assert.equal((await listed(fellow)).status, 'open');
    assert.deepEqual(await threadOf(reporter, activity), ['Rude words']);

    await Promise.all([decide(staff, filed, 'actioned'), decide(staff, filed, 'actioned')]);
    assert.equal((await listed(fellow)).status, 'actioned');
    await assert.rejects(decide(staff, filed, 'dismissed'), { status: 409, code: 'actioned' });
    assert.deepEqual(await threadOf(author, activity), []);
});

test('a taken-down series is gone with its photos, and its people are told once', async () => {
    const [host, going, waiting] = await signUpMany(server, 3);
    const photoUrl = await uploadPhoto(host);
    const dates = await postSeries(host, { capacity: 2, photoUrls: [photoUrl] });
    for (const date of dates) await enrol(date, [going, waiting]);

    await decide(staff, await report(going, 'activity', dates[1]), 'actioned');

    assert.equal(await photoStatus(photoUrl), 404);
    await assert.rejects(host.post(`/series/${dates[0].seriesId}/extend`), { status: 404 });
    for (const person of [host, going, waiting]) {
        for (const date of dates) await assert.rejects(person.get(pathOf(date)), { status: 404 });
        assert.deepEqual(await person.list('/me/plans'), []);
        const notices = await noticesOf(person, 'activity_cancelled');
        assert.deepEqual(
            notices.map(({ activityTitle, targetGone }) => [activityTitle, targetGone]),
            [[dates[0].title, true]],
        );
    }
});

test('dates of the series that say something else stay up', async () => {
    const [host, reporter] = await signUpMany(server, 2);
    const [spoilt, ...others] = await postSeries(host);
    await host.patch(pathOf(spoilt), { description: 'Buy my coins' });

    await decide(staff, await report(reporter, 'activity', spoilt), 'actioned');

    assert.deepEqual(idsOf(await host.list('/me/plans')), idsOf(others));
});

test('taking down what is already over tells nobody', async (t) => {
    const [host, going] = await signUpMany(server, 2);
    const activity = await postActivity(host);
    await enrol(activity, [going]);
    server.clock.set(hoursFromNow(48));
    t.after(server.clock.reset);

    await decide(staff, await report(going, 'activity', activity), 'actioned');

    await assert.rejects(going.get(pathOf(activity)), { status: 404 });
    assert.deepEqual(await noticesOf(going, 'activity_cancelled'), []);
});

test('a taken-down group is removed, and its own activities are cancelled', async () => {
    const [owner, member] = await signUpMany(server, 2);
    const group = await createGroup(owner, { members: [member] });
    const activity = await postActivity(owner, { groupId: group.id, visibility: 'group' });
    await enrol(activity, [member]);

    await decide(staff, await report(member, 'group', group), 'actioned');

    await assert.rejects(owner.get(groupPath(group)), { status: 404 });
    assert.equal((await member.get(pathOf(activity))).status, 'cancelled');
});
