import { isDeepStrictEqual } from 'node:util';
import { AUDIENCE_FIELDS, PAST_START } from '@turnout/rules/activities.js';
import { DISTANCE_SPORTS } from '@turnout/rules/sports.js';
import { invalid } from '../http/errors.js';
import { knownTimeZone } from '../time.js';

// Half of one of these would mix with the other half that a later date has of its own.
const PAIRS = [['lat', 'lng'], AUDIENCE_FIELDS];

/** What an edit changes on `current`. A client may send its whole form, or send an edit twice. */
export function changedFields(sent, current) {
    const values = { ...sent, startAt: new Date(sent.startAt) };
    const differs = (name) => name in sent && !isDeepStrictEqual(values[name], current[name]);
    const withPartner = (name) => PAIRS.find((pair) => pair.includes(name)) ?? [name];
    return Object.fromEntries(
        Object.entries(sent).filter(([name]) => withPartner(name).some(differs)),
    );
}

/**
 * A request's fields as they are stored, less what the sport has no use for. It makes the checks
 * that a schema cannot. `current` is the activity that an edit is for.
 */
export function prepareFields(sent, now, current = {}) {
    const fields = { ...sent };
    if (sent.timeZone) fields.timeZone = knownTimeZone(sent.timeZone, 'timeZone');
    if (sent.startAt) {
        fields.startAt = new Date(sent.startAt);
        if (fields.startAt <= now) throw invalid({ startAt: PAST_START });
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
