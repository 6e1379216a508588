import { activityDetail } from '@turnout/rules/activities.js';
import { pageOf, pageQuery } from '@turnout/rules/paging.js';
import { attendanceMark, newHeldSeat, substitute } from '@turnout/rules/participation.js';
import { thenActivity, thenDone } from '../activities/changes.js';
import { readActivity } from '../activities/detail.js';
import { createOnce, idempotencyHeaders } from '../http/idempotency.js';
import { idParams } from '../http/schemas.js';
import { approveRequest, declineRequest } from './approval.js';
import { holdSeat, releaseHeldSeat } from './heldSeats.js';
import { listSubstitutes } from './invitees.js';
import { appointCohost, dismissCohost, dropParticipant } from './managing.js';
import { finishRollCall, markAttendance } from './rollCall.js';

const onPerson = (change, summary) =>
    thenDone(change, { summary, params: idParams('id', 'userId') });

export async function hostRoutes(app) {
    app.delete('/activities/:id/participants/:userId', onPerson(dropParticipant, 'Remove someone'));
    app.post(
        '/activities/:id/participants/:userId/approve',
        onPerson(approveRequest, 'Approve a request to join'),
    );
    app.post(
        '/activities/:id/participants/:userId/decline',
        onPerson(declineRequest, 'Decline a request to join'),
    );

    app.put('/activities/:id/cohosts/:userId', onPerson(appointCohost, 'Appoint a co-host'));
    app.delete('/activities/:id/cohosts/:userId', onPerson(dismissCohost, 'Dismiss a co-host'));

    app.put(
        '/activities/:id/roll-call/:attendeeId',
        thenDone(markAttendance, {
            summary: 'Say whether a person, or the guest in a held seat, came',
            params: idParams('id', 'attendeeId'),
            body: attendanceMark,
        }),
    );
    app.post(
        '/activities/:id/roll-call/finish',
        thenDone(finishRollCall, { summary: 'Mark everyone not ticked off as a no-show' }),
    );

    app.post(
        '/activities/:id/held-seats',
        {
            schema: {
                summary: 'Hold a seat for someone who is not on Turnout',
                params: idParams('id'),
                headers: idempotencyHeaders,
                body: newHeldSeat,
                response: { 201: activityDetail },
            },
        },
        async (request, reply) => {
            const { viewer, params, body } = request;
            const activity = await request.write(async (tx) => {
                await createOnce(tx, request, () => holdSeat(tx, viewer, params.id, body));
                return readActivity(tx, viewer, params.id);
            });
            return reply.status(201).send(activity);
        },
    );
    app.delete(
        '/activities/:id/held-seats/:seatId',
        thenActivity(releaseHeldSeat, {
            summary: 'Free a held seat',
            params: idParams('id', 'seatId'),
        }),
    );

    app.get(
        '/activities/:id/substitutes',
        {
            schema: {
                summary: 'Who could take a free seat, best first',
                params: idParams('id'),
                querystring: pageQuery,
                response: { 200: pageOf(substitute) },
            },
        },
        ({ viewer, params, query }) => listSubstitutes(app.db, viewer, params.id, query),
    );
}
