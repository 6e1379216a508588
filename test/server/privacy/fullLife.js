import { activityBody, postActivity } from '../../support/activities.js';
import { comment } from '../../support/comments.js';
import { pointsNorth, recording } from '../../support/gpx.js';
import { createUploadForm } from '../../support/uploads.js';
import { createGroup } from '../../support/groups.js';
import { befriend, signUp, signUpMany } from '../../support/people.js';
import { uploadPhoto } from '../../support/photos.js';
import { report } from '../../support/reports.js';
import { enrol, pathOf } from '../../support/seats.js';
import { postSeries } from '../../support/series.js';

/** Everything that the person types holds this word. */
export const MARK = 'zebedee';

async function host(person, { friend, stranger }) {
    const words = { title: MARK, description: MARK, placeLabel: MARK, paceText: MARK };
    const group = await createGroup(person, { name: MARK, description: MARK });
    const [activity] = await postSeries(person, {
        ...words,
        groupId: group.id,
        photoUrls: [await uploadPhoto(person)],
        paceGroups: [{ label: MARK, pace: MARK }],
    });
    await person.post(pathOf(activity, 'held-seats'), { name: MARK });
    await person.post(pathOf(activity, 'invitations'), { userIds: [friend.id] });
    await person.put(
        pathOf(activity, 'route'),
        createUploadForm(recording(pointsNorth(activity, 2000))),
    );
    await person.post(pathOf(activity, 'link'));
    const club = await createGroup(friend, { members: [person] });
    await person.post(pathOf(activity, 'shares'), { groupId: club.id });

    const narrowed = await person.post('/activities', activityBody(person, words), {
        'idempotency-key': MARK,
    });
    await enrol(narrowed, [friend, stranger]);
    await person.patch(pathOf(narrowed), { visibility: 'friends' });
    return { group, activity };
}

async function takePart(person, { friend, stranger }) {
    const run = await postActivity(friend, { needsApproval: true });
    await enrol(run, [person], { message: MARK });
    await friend.post(pathOf(run, 'participants', person.id, 'approve'));
    await person.post(pathOf(run, 'cheers'));
    await friend.post(pathOf(run, 'cheers'), { targetUserId: person.id });

    const walk = await postActivity(friend);
    await friend.post(pathOf(walk, 'invitations'), { userIds: [person.id] });
    const mention = await comment(friend, walk, `Thanks, @${MARK.toUpperCase()}!`);
    await report(stranger, 'comment', mention);
    return { walk, said: await comment(person, walk, `${MARK} @${friend.handle}`) };
}

/** A person who has used every feature, and had every feature used on them. */
export async function liveAFullLife(server) {
    const person = await signUp(server, { handle: MARK, displayName: MARK });
    const [friend, stranger, foe] = await signUpMany(server, 3);
    await person.patch('/me', { photoUrl: await uploadPhoto(person) });
    await person.post('/me/calendar');
    await befriend(person, friend);
    await stranger.post('/friends/requests', { userId: person.id });
    const { group, activity } = await host(person, { friend, stranger });
    const { walk, said } = await takePart(person, { friend, stranger });

    await report(foe, 'group', group);
    for (const [targetType, target] of Object.entries({ comment: said, activity, user: person })) {
        await report(foe, targetType, target, { note: `It was ${MARK}` });
        await foe.post('/hides', { targetType, targetId: target.id });
    }
    await report(person, 'user', foe, { note: MARK });
    await person.post('/hides', { targetType: 'user', targetId: foe.id });
    await person.post('/blocks', { userId: foe.id });
    await foe.post('/blocks', { userId: person.id });

    return { person, friend, walk, ownIds: [person, group, activity, said].map(({ id }) => id) };
}
