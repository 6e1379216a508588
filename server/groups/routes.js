import {
    discoverQuery,
    group,
    groupChanges,
    groupDetail,
    nearbyGroup,
    newGroup,
    ownerChange,
} from '@turnout/rules/groups.js';
import { pageOf, pageQuery } from '@turnout/rules/paging.js';
import { createOnce, idempotencyHeaders } from '../http/idempotency.js';
import { idParams, noContent } from '../http/schemas.js';
import { joinGroup, leaveGroup } from './joining.js';
import { createGroup, deleteGroup, editGroup } from './lifecycle.js';
import { discoverGroups, listMyGroups } from './lists.js';
import { transferGroup } from './ownership.js';
import { readGroup } from './view.js';

/** A handler that makes a change and answers with the group as it then is. */
const thenGroup = (change) => (request) => {
    const { viewer, params, body } = request;
    return request.write(async (tx) => {
        await change(tx, viewer, params.id, body);
        return readGroup(tx, viewer, params.id);
    });
};

export async function groupRoutes(app) {
    const one = { params: idParams('id'), response: { 200: groupDetail } };

    app.get(
        '/groups',
        {
            schema: {
                summary: 'My groups',
                querystring: pageQuery,
                response: { 200: pageOf(group) },
            },
        },
        ({ viewer, query }) => listMyGroups(app.db, viewer, query),
    );

    app.get(
        '/groups/discover',
        {
            schema: {
                summary: 'Groups nearby',
                querystring: discoverQuery,
                response: { 200: pageOf(nearbyGroup) },
            },
        },
        ({ viewer, query }) => discoverGroups(app.db, viewer, query),
    );

    app.post(
        '/groups',
        {
            schema: {
                summary: 'Create a group',
                headers: idempotencyHeaders,
                body: newGroup,
                response: { 201: groupDetail },
            },
        },
        async (request, reply) => {
            const { viewer, body } = request;
            const created = await request.write(async (tx) => {
                const id = await createOnce(tx, request, () => createGroup(tx, viewer, body));
                return readGroup(tx, viewer, id);
            });
            return reply.status(201).send(created);
        },
    );

    app.get('/groups/:id', { schema: { ...one, summary: 'One group' } }, ({ viewer, params }) =>
        readGroup(app.db, viewer, params.id),
    );

    app.patch(
        '/groups/:id',
        { schema: { ...one, summary: 'Edit a group', body: groupChanges } },
        thenGroup(editGroup),
    );

    app.delete(
        '/groups/:id',
        { schema: { ...one, summary: 'Delete a group', response: noContent } },
        async (request, reply) => {
            await request.write((tx) => deleteGroup(tx, request.viewer, request.params.id));
            return reply.status(204).send();
        },
    );

    app.post(
        '/groups/:id/join',
        { schema: { ...one, summary: 'Join a group, or ask to' } },
        thenGroup(joinGroup),
    );

    app.post(
        '/groups/:id/leave',
        { schema: { ...one, summary: 'Leave a group, or withdraw a request' } },
        thenGroup(leaveGroup),
    );

    app.post(
        '/groups/:id/transfer',
        { schema: { ...one, summary: 'Transfer ownership', body: ownerChange } },
        thenGroup(transferGroup),
    );
}
