import assert from 'node:assert/strict';
import { test } from 'node:test';
import { activityBody, hoursFromNow, postActivity } from '../support/activities.js';
import { pointsNorth, recording } from '../support/gpx.js';
import { createUploadForm } from '../support/uploads.js';
import { appointModerator, createGroup, groupPath } from '../support/groups.js';
import { CHICAGO, signUpMany } from '../support/people.js';
import { pathOf } from '../support/seats.js';
import { postSeries } from '../support/series.js';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();

const STAFF = ['owner', 'moderator'];
const SENIORS = [...STAFF, 'host'];
const MANAGERS = [...SENIORS, 'cohost'];
const MEMBERS = [...MANAGERS, 'participant', 'member'];
const ROLES = [...MEMBERS, 'outsider'];
// The people whom actions are done to.
const CAST = [...ROLES, 'deputy', 'runner', 'asker'];

// What a row's path or body can name. Each is made on first use, afresh after every success.
const PROPS = {
    async group({ owner, moderator, deputy, ...cast }) {
        const members = [
            moderator,
            deputy,
            cast.host,
            cast.cohost,
            cast.participant,
            cast.member,
            cast.runner,
        ];
        const group = await createGroup(owner, { members });
        for (const person of [moderator, deputy]) await appointModerator(owner, group, person);
        await owner.patch(groupPath(group), { type: 'moderated' });
        return cast.asker.post(groupPath(group, 'join'));
    },
    run: async (cast, get) =>
        staff(
            cast,
            await postActivity(cast.host, {
                ...(await clubFields(get)),
                startAt: hoursFromNow(0.4),
            }),
        ),
    async series(cast, get) {
        const [first] = await postSeries(cast.host, await clubFields(get));
        return { id: (await staff(cast, first)).seriesId };
    },
    elsewhere: ({ asker }) => postActivity(asker),
    seat: async ({ host }, get) =>
        (await host.post(pathOf(await get('run'), 'held-seats'), { name: 'Jo' })).hosting
            .heldSeats[0],
    async comment({ host, runner, participant }, get) {
        // An open thread, so that a refusal is about the role and not about sight.
        await host.patch(pathOf(await get('run')), { needsApproval: false });
        const comment = await runner.post(pathOf(await get('run'), 'comments'), { body: 'Spam' });
        await participant.post('/reports', {
            targetType: 'comment',
            targetId: comment.id,
            reason: 'spam',
        });
        return comment;
    },
};

const clubFields = async (get) => ({ groupId: (await get('group')).id, needsApproval: true });
const clubRun = async (get) => activityBody(await get('host'), await clubFields(get));
const toGroup = async (get) => ({ groupId: (await get('group')).id });
const toRunner = async (get) => ({ userId: (await get('runner')).id });

async function staff({ host, cohost, participant, runner, asker }, run) {
    for (const person of [cohost, participant, runner]) {
        await person.post(pathOf(run, 'join'));
        await host.post(pathOf(run, 'participants', person.id, 'approve'));
    }
    await host.put(pathOf(run, 'cohosts', cohost.id));
    return asker.post(pathOf(run, 'join'));
}

// The request, who may make it, and its body. Everyone else gets a 403.
const ACTIONS = [
    ['PATCH /groups/:group', STAFF, { name: 'Renamed' }],
    ['DELETE /groups/:group', ['owner']],
    ['POST /groups/:group/transfer', ['owner'], toRunner],
    ['PATCH /groups/:group/members/:runner', ['owner'], { role: 'moderator' }],
    ['PATCH /groups/:group/members/:deputy', ['owner'], { role: 'member' }],
    ['DELETE /groups/:group/members/:runner', STAFF],
    ['DELETE /groups/:group/members/:deputy', ['owner']],
    ['DELETE /groups/:group/members/:owner', []],
    ['POST /groups/:group/members/:asker/approve', STAFF],
    ['POST /groups/:group/members/:asker/decline', STAFF],
    ['GET /groups/:group/moderation', STAFF],
    ['POST /groups/:group/moderation/comments/:comment/remove', STAFF],
    ['POST /groups/:group/moderation/comments/:comment/keep', STAFF],
    ['POST /groups/:group/link', STAFF],
    ['DELETE /groups/:group/link', STAFF],
    ['POST /activities', MEMBERS, clubRun],
    ['POST /activities/:elsewhere/shares', MEMBERS, toGroup],
    ['DELETE /activities/:elsewhere/shares/:group', STAFF],
    ['PATCH /activities/:run', MANAGERS, { title: 'Renamed' }],
    ['PATCH /activities/:run', ['host'], { visibility: 'group' }],
    ['POST /activities/:run/cancel', MANAGERS],
    ['POST /series/:series/extend', ['host']],
    ['DELETE /activities/:run/participants/:runner', MANAGERS],
    ['DELETE /activities/:run/participants/:cohost', SENIORS],
    ['PUT /activities/:run/cohosts/:runner', SENIORS],
    ['DELETE /activities/:run/cohosts/:cohost', MANAGERS],
    ['POST /activities/:run/held-seats', MANAGERS, { name: 'Jo' }],
    ['DELETE /activities/:run/held-seats/:seat', MANAGERS],
    ['POST /activities/:run/participants/:asker/approve', MANAGERS],
    ['POST /activities/:run/participants/:asker/decline', MANAGERS],
    ['GET /activities/:run/substitutes', MANAGERS],
    ['PUT /activities/:run/roll-call/:runner', MANAGERS, { attended: true }],
    ['POST /activities/:run/roll-call/finish', MANAGERS],
    ['POST /activities/:run/comments', MANAGERS, { body: 'Moved', isAnnouncement: true }],
    ['DELETE /comments/:comment', MANAGERS],
    ['POST /activities/:run/link', MANAGERS],
    ['DELETE /activities/:run/link', MANAGERS],
    [
        'PUT /activities/:run/route',
        MANAGERS,
        () => createUploadForm(recording(pointsNorth(CHICAGO, 2000))),
    ],
    ['DELETE /activities/:run/route', MANAGERS],
];

function newScene(cast) {
    const made = { ...cast };
    const get = (name) => (made[name] ??= PROPS[name](cast, get));
    return get;
}

async function attempt(person, request, body, get) {
    const [method, template] = request.split(' ');
    const parts = template
        .split('/')
        .map(async (part) => (part.startsWith(':') ? (await get(part.slice(1))).id : part));
    const path = (await Promise.all(parts)).join('/');
    const { status } = await person.send(
        method,
        path,
        typeof body === 'function' ? await body(get) : body,
    );
    return status < 300 ? 'allowed' : status;
}

for (const [request, allowed, body] of ACTIONS) {
    test(`${request} is for ${allowed.join(', ') || 'nobody'}`, async () => {
        const people = await signUpMany(server, CAST.length);
        const cast = Object.fromEntries(CAST.map((name, index) => [name, people[index]]));
        const answers = {};
        let scene = newScene(cast);
        for (const role of ROLES.toReversed()) {
            answers[role] = await attempt(cast[role], request, body, scene);
            if (answers[role] === 'allowed') scene = newScene(cast);
        }
        assert.deepEqual(
            answers,
            Object.fromEntries(
                ROLES.map((role) => [role, allowed.includes(role) ? 'allowed' : 403]),
            ),
        );
    });
}
