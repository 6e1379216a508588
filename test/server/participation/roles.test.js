import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hoursFromNow, postActivity } from '../../support/activities.js';
import { createGroup } from '../../support/groups.js';
import { signUpMany } from '../../support/people.js';
import { enrol, pathOf } from '../../support/seats.js';
import { startTestServer } from '../../support/server.js';

const server = await startTestServer();
const [moderator, outsider, ...members] = await signUpMany(server, 9);
const [host, cohost, participant, member, otherCohost, guest, asker] = members;
const group = await createGroup(moderator, { members });

const CALLERS = { host, cohost, moderator, participant, member, outsider };
const MANAGERS = ['host', 'cohost', 'moderator'];
const ABOVE_COHOSTS = ['host', 'moderator'];
const INSIDERS = [...MANAGERS, 'participant'];

const ACTIONS = {
    'see who is going': [INSIDERS, 'GET', 'participants'],
    'see who waits': [MANAGERS, 'GET', 'participants?status=waiting'],
    'see requests': [MANAGERS, 'GET', 'participants?status=requested'],
    'see everyone invited': [['host'], 'GET', 'participants?status=invited'],
    'list friends to invite': [INSIDERS, 'GET', 'invitees'],
    'find a substitute': [MANAGERS, 'GET', 'substitutes'],
    approve: [MANAGERS, 'POST', `participants/${asker.id}/approve`],
    decline: [MANAGERS, 'POST', `participants/${asker.id}/decline`],
    'remove a participant': [MANAGERS, 'DELETE', `participants/${guest.id}`],
    'remove a co-host': [ABOVE_COHOSTS, 'DELETE', `participants/${otherCohost.id}`],
    'appoint a co-host': [ABOVE_COHOSTS, 'PUT', `cohosts/${guest.id}`],
    'dismiss a co-host': [ABOVE_COHOSTS, 'DELETE', `cohosts/${otherCohost.id}`],
    'hold a seat': [MANAGERS, 'POST', 'held-seats', { name: 'Bo' }],
    'free a held seat': [MANAGERS, 'DELETE', `held-seats/${crypto.randomUUID()}`],
    'tick someone off': [MANAGERS, 'PUT', `roll-call/${guest.id}`, { attended: true }],
    'finish roll call': [MANAGERS, 'POST', 'roll-call/finish'],
};

async function postClubRun() {
    const run = await postActivity(host, {
        groupId: group.id,
        visibility: 'group',
        needsApproval: true,
        startAt: hoursFromNow(0.4),
    });
    const going = [cohost, otherCohost, participant, guest];
    await enrol(run, [...going, asker]);
    for (const { id } of going) await host.post(pathOf(run, 'participants', id, 'approve'));
    for (const { id } of [cohost, otherCohost]) await host.put(pathOf(run, 'cohosts', id));
    return run;
}

const untouched = await postClubRun();

for (const [action, [allowed, method, path, body]] of Object.entries(ACTIONS)) {
    test(`who may ${action}: ${allowed.join(', ')}`, async () => {
        for (const [role, caller] of Object.entries(CALLERS)) {
            const mayAct = allowed.includes(role);
            const isWithheld = role === 'outsider' || path === 'participants';
            const run = mayAct && method !== 'GET' ? await postClubRun() : untouched;
            const { status } = await caller.send(method, pathOf(run, path), body);
            if (mayAct) assert.ok(status < 300, `${role} got ${status}`);
            else assert.equal(status, isWithheld ? 404 : 403, role);
        }
    });
}
