import { forbidden, notFound } from '../http/errors.js';
import { accessActivity } from './access.js';

/**
 * `accessActivity` for what is withheld until approval. To anyone else a read is a 404, and an
 * action, named by `verb`, is refused.
 */
export async function accessAsInsider(db, viewer, activityId, { verb } = {}) {
    const activity = await accessActivity(db, viewer, activityId);
    if (activity.insider) return activity;
    throw verb ? forbidden(`You can ${verb} once you are approved`) : notFound();
}
