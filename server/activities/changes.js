// Route options for a change to the activity `:id`. Each change is called as
// `change(tx, viewer, activityId, input)`, where `input` holds the body and the other parameters.
import { activityDetail } from '@turnout/rules/activities.js';
import { idParams, noContent } from '../http/schemas.js';
import { readActivity } from './detail.js';

function changeRoute(change, schema, response, answer) {
    return {
        schema: { params: idParams('id'), response, ...schema },
        async handler(request, reply) {
            const { viewer, body } = request;
            const { id, ...params } = request.params;
            const work = async (tx) => {
                await change(tx, viewer, id, { ...body, ...params });
                return answer?.(tx, viewer, id);
            };
            const result = await request.write(work, { alsoLock: params.userId });
            return reply.status(result ? 200 : 204).send(result);
        },
    };
}

/** Answers with the activity as it then is. */
export const thenActivity = (change, schema) =>
    changeRoute(change, schema, { 200: activityDetail }, readActivity);

export const thenDone = (change, schema) => changeRoute(change, schema, noContent);
