import assert from 'node:assert/strict';
import { hoursFromNow, postActivity } from '../support/activities.js';
import { createClient } from '../support/client.js';
import { comment } from '../support/comments.js';
import { createGroup, groupPath } from '../support/groups.js';
import { befriend, signIn, signUp } from '../support/people.js';
import { uploadPhoto } from '../support/photos.js';
import { pathOf } from '../support/seats.js';

const DAYS = [1, 2, 3, 4, 5, 6].map((days) => hoursFromNow(days * 24));

const refused = (code, request) => assert.rejects(request, { code });

async function read(person, ...paths) {
    for (const path of paths) await person.get(path);
}

async function signingIn({ server, ana }) {
    await refused('unauthorized', createClient(server).get('/me'));
    await refused('unauthorized', createClient(server).post('/auth/google', { idToken: 'forged' }));
    const newcomer = await signIn(server, 'newcomer');
    await newcomer.get('/me');
    await newcomer.delete('/auth/session');
    await refused('unauthorized', newcomer.get('/me'));
    await signIn(server, ana.subject);
    await refused('handle_taken', ana.patch('/me', { handle: '@Ben' }));
    await refused('invalid', ana.patch('/me', { displayName: 'A' }));
    await uploadPhoto(ana);
}

/** Leaves a chain of friends: Ana, Ben, Cleo. */
async function makingFriends({ ana, ben, cleo }) {
    const request = await ana.post('/friends/requests', { userId: ben.id });
    await read(ana, '/friends/requests', '/users?q=BEN');
    await read(ben, '/friends/requests?direction=incoming', '/notifications');
    await ben.post(`/friends/requests/${request.id}/accept`);
    await befriend(ben, cleo);
    await read(ana, '/friends', '/users/suggestions', `/users/${cleo.id}`, `/users/${ana.id}`);
}

async function findingActivities({ ana, ben, cleo, dev }) {
    await refused('invalid', postActivity(ana, { title: 'Go', capacity: 1 }));
    await refused('invalid', postActivity(ana, { startAt: hoursFromNow(-1) }));
    const forFriends = await postActivity(ana, { startAt: DAYS[2], visibility: 'friends' });
    await postActivity(ana, { startAt: DAYS[1], visibility: 'friends_of_friends' });
    await postActivity(ana, { startAt: DAYS[0], sport: 'hike', lat: 41.98 });
    for (const viewer of [ben, cleo, dev]) await viewer.get('/activities');
    await refused('not_found', cleo.get(`/activities/${forFriends.id}`));
    await read(
        ben,
        '/activities?sport=hike',
        '/activities?radius=5&lat=41.99&lng=-87.63',
        `/activities?date=${DAYS[1].slice(0, 10)}`,
        '/activities/pins?sport=hike',
        `/users/${ana.id}/activities`,
    );
}

async function takingPart({ ben, cleo, dev }) {
    const game = await postActivity(dev, { startAt: DAYS[3], sport: 'tennis', capacity: 2 });
    const path = `/activities/${game.id}`;
    await refused('forbidden', ben.patch(path, { title: 'Doubles' }));
    await dev.patch(path, { title: 'Singles' });
    await ben.post(pathOf(game, 'join'));
    await ben.post(pathOf(game, 'join'));
    await refused('full', cleo.post(pathOf(game, 'join')));
    await read(ben, path, pathOf(game, 'participants'), '/me/plans', '/me/plans?when=past');
    await read(dev, '/notifications?unread=1', '/notifications/settings');

    await cleo.post('/notifications/read');
    await refused('invalid', comment(ben, game, ' '));
    await comment(ben, game, 'Bring balls');
    await comment(ben, game, '@cleo nice, and @dev is no friend of mine');
    await read(
        cleo,
        pathOf(game, 'comments'),
        pathOf(game, 'cheers/counts'),
        '/notifications?unread=1',
    );
    await refused('host', dev.post(pathOf(game, 'leave')));
    await ben.post(pathOf(game, 'leave'));
}

async function joiningAGroup({ cleo, dev }) {
    const group = await createGroup(cleo, { type: 'moderated' });
    const run = await postActivity(cleo, {
        startAt: DAYS[4],
        groupId: group.id,
        visibility: 'group',
    });
    await dev.get('/groups/discover');
    await dev.post(groupPath(group, 'join'));
    await refused('not_found', dev.get(`/activities/${run.id}`));
    await refused('forbidden', dev.get(groupPath(group, 'moderation')));
    await read(cleo, groupPath(group), groupPath(group, 'moderation'));
    await cleo.post(groupPath(group, 'members', dev.id, 'approve'));
    await read(dev, '/groups', groupPath(group, 'members'), groupPath(group, 'activities'));
}

async function keepingSafe({ ana, ben, cleo, dev }) {
    const walk = await postActivity(cleo, { startAt: DAYS[5], sport: 'walk' });
    const target = { targetType: 'activity', targetId: walk.id };
    await ben.post('/reports', { ...target, reason: 'spam' });
    await ben.post('/hides', target);
    await ana.post('/blocks', { userId: ben.id });
    await read(ben, '/hides', '/activities', '/friends');
    await refused('not_found', ben.get(`/users/${ana.id}`));
    await dev.delete('/me');
    await refused('unauthorized', dev.get('/me'));
    await read(ana, '/blocks', '/users?q=dev', '/activities?sport=tennis');
}

/** Four people use every route of the in-memory server, one request at a time. */
export async function playStory(server) {
    const cast = { server };
    for (const displayName of ['Ana', 'Ben', 'Cleo', 'Dev']) {
        const handle = displayName.toLowerCase();
        cast[handle] = await signUp(server, { handle, displayName });
    }
    const chapters = [
        signingIn,
        makingFriends,
        findingActivities,
        takingPart,
        joiningAGroup,
        keepingSafe,
    ];
    for (const chapter of chapters) await chapter(cast);
}
