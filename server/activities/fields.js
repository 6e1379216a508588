import { PAST_START } from '@turnout/rules/activities.js';
import { DISTANCE_SPORTS } from '@turnout/rules/sports.js';
import { invalid } from '../http/errors.js';
import { knownTimeZone } from '../time.js';

/**
 * A request's fields as they are stored, less what the sport has no use for. It makes the checks
 * that a schema cannot. `current` is the activity that an edit is for.
 */
export function prepareFields(sent, now, current = {}) {
    const fields = { ...sent };
    if (sent.timeZone) fields.timeZone = knownTimeZone(sent.timeZone, 'timeZone');
    if (sent.startAt) {
        fields.startAt = new Date(sent.startAt);
        const isNew = fields.startAt.getTime() !== current.startAt?.getTime();
        if (isNew && fields.startAt <= now) throw invalid({ startAt: PAST_START });
    }

    const sport = sent.sport ?? current.sport;
    if (sport !== 'other' && (sent.sport || sent.otherLabel)) fields.otherLabel = null;
    if (!DISTANCE_SPORTS.includes(sport)) {
        if (sent.paceGroups?.length > 0) {
            throw invalid({ paceGroups: 'Pace groups are for runs, hikes, walks and rides' });
        }
        if (DISTANCE_SPORTS.includes(current.sport)) {
            fields.paceGroups = [];
            fields.routeId ??= null;
        }
    }
    return fields;
}
