import { peopleQuery } from '@turnout/rules/friends.js';
import { pageOf } from '@turnout/rules/paging.js';
import {
    invitee,
    joinRequest,
    newInvitations,
    paceGroupChoice,
    participant,
    participantsQuery,
} from '@turnout/rules/participation.js';
import { thenActivity, thenDone } from '../activities/changes.js';
import { idParams } from '../http/schemas.js';
import { invitePeople } from './invitations.js';
import { listInvitees } from './invitees.js';
import { joinActivity, joinWaitlist, leaveActivity, switchPaceGroup } from './joining.js';
import { listParticipants } from './participants.js';

export async function participationRoutes(app) {
    app.post(
        '/activities/:id/join',
        thenActivity(joinActivity, { summary: 'Join, or ask to', body: joinRequest }),
    );
    app.post(
        '/activities/:id/waitlist',
        thenActivity(joinWaitlist, { summary: 'Join, or wait if it is full', body: joinRequest }),
    );
    app.post(
        '/activities/:id/leave',
        thenActivity(leaveActivity, { summary: 'Give up a seat, place, request or invitation' }),
    );
    app.put(
        '/activities/:id/pace-group',
        thenActivity(switchPaceGroup, { summary: 'Pick my pace group', body: paceGroupChoice }),
    );
    app.post(
        '/activities/:id/invitations',
        thenDone(invitePeople, { summary: 'Invite people', body: newInvitations }),
    );

    app.get(
        '/activities/:id/participants',
        {
            schema: {
                summary: 'The people going, or for hosts those waiting or asking',
                params: idParams('id'),
                querystring: participantsQuery,
                response: { 200: pageOf(participant) },
            },
        },
        ({ viewer, params, query }) => listParticipants(app.db, viewer, params.id, query),
    );

    app.get(
        '/activities/:id/invitees',
        {
            schema: {
                summary: 'The friends whom I can invite',
                params: idParams('id'),
                querystring: peopleQuery,
                response: { 200: pageOf(invitee) },
            },
        },
        ({ viewer, params, query }) => listInvitees(app.db, viewer, params.id, query),
    );
}
