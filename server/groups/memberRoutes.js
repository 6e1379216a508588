import { peopleQuery } from '@turnout/rules/friends.js';
import { groupMember, roleChange } from '@turnout/rules/groups.js';
import { pageOf } from '@turnout/rules/paging.js';
import { idParams, noContent } from '../http/schemas.js';
import { writeOnly } from '../http/writes.js';
import { approveRequest, declineRequest } from './joining.js';
import { changeRole, listMembers, removeMember } from './members.js';

/** A handler that changes one person's place in a group, while none of their own writes runs. */
const onMember = (change) =>
    writeOnly(
        (tx, { viewer, params, body }) => change(tx, viewer, params.id, params.userId, body),
        ({ params }) => params.userId,
    );

export async function memberRoutes(app) {
    const schema = { params: idParams('id', 'userId'), response: noContent };

    app.get(
        '/groups/:id/members',
        {
            schema: {
                summary: "A group's members",
                params: idParams('id'),
                querystring: peopleQuery,
                response: { 200: pageOf(groupMember) },
            },
        },
        ({ viewer, params, query }) => listMembers(app.db, viewer, params.id, query),
    );

    app.post(
        '/groups/:id/members/:userId/approve',
        { schema: { ...schema, summary: 'Approve a request to join a group' } },
        onMember(approveRequest),
    );

    app.post(
        '/groups/:id/members/:userId/decline',
        { schema: { ...schema, summary: 'Decline a request to join a group' } },
        onMember(declineRequest),
    );

    app.patch(
        '/groups/:id/members/:userId',
        { schema: { ...schema, summary: "Change a member's role", body: roleChange } },
        onMember(changeRole),
    );

    app.delete(
        '/groups/:id/members/:userId',
        { schema: { ...schema, summary: 'Remove a member' } },
        onMember(removeMember),
    );
}
