import { activityDetail } from '@turnout/rules/activities.js';
import { readActivity } from '../activities/detail.js';
import { idParams } from '../http/schemas.js';
import { joinActivity, leaveActivity } from './joining.js';

/** A handler that makes a change and answers with the activity as it then is. */
const thenActivity = (change) => (request) =>
    request.write(async (tx) => {
        await change(tx, request.viewer, request.params.id);
        return readActivity(tx, request.viewer, request.params.id);
    });

export default async function participationRoutes(app) {
    const schema = { params: idParams('id'), response: { 200: activityDetail } };

    app.post(
        '/activities/:id/join',
        { schema: { ...schema, summary: 'Join' } },
        thenActivity(joinActivity),
    );
    app.post(
        '/activities/:id/leave',
        { schema: { ...schema, summary: 'Leave' } },
        thenActivity(leaveActivity),
    );
}
