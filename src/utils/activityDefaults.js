import { addDays, latestUntilDate, weekdayOf } from '@turnout/rules/series.js';
import { addDays as addLocalDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { isWeekend } from 'date-fns/isWeekend';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { weekdayName } from '../constants/weekdays';
import { toDayString } from './times';

const NOTICE_HOURS = 3;
const SERIES_DAYS = 7 * 7;
const TITLE_NOUNS = { cycling: 'ride', other: 'meetup' };

const usualStartOn = (day) => setHours(startOfDay(day), isWeekend(day) ? 9 : 18);

/** The next weekday evening or weekend morning that leaves people time to join. */
function suggestStart(now) {
    const today = usualStartOn(now);
    return today >= addHours(now, NOTICE_HOURS) ? today : usualStartOn(addLocalDays(now, 1));
}

export function suggestRecurrence(startAt, now) {
    const firstDate = toDayString(startAt);
    const [untilDate] = [addDays(firstDate, SERIES_DAYS), latestUntilDate(toDayString(now))].sort();
    return { weekdays: [weekdayOf(firstDate)], untilDate };
}

/** "Saturday run", or "Weekly run" for several days. */
export function suggestTitle({ sport, otherLabel, startAt, repeats, recurrence }) {
    const days = repeats ? recurrence.weekdays : [weekdayOf(toDayString(startAt))];
    const noun = (sport === 'other' && otherLabel.trim()) || (TITLE_NOUNS[sport] ?? sport);
    return `${days.length === 1 ? weekdayName(days[0]) : 'Weekly'} ${noun}`;
}

/** Padel is played four to a court. Any other sport starts with no limit. */
export const suggestCapacity = (sport) => (sport === 'padel' ? '4' : '');

/** A new form's values. The pin keeps its `source` until the person places it themselves. */
export function newActivityValues({ me, origin, groupId = null, now }) {
    const startAt = suggestStart(now).toISOString();
    const values = {
        sport: me.sports[0] ?? 'run',
        otherLabel: '',
        description: '',
        startAt,
        durationMin: 60,
        repeats: false,
        recurrence: suggestRecurrence(startAt, now),
        pin: { ...origin.point, source: origin.source },
        placeLabel: '',
        paceLevel: 'easy',
        paceText: '',
        groupId,
        visibility: groupId ? 'group' : 'public',
        needsApproval: false,
        photoUrls: [],
        paceGroups: [],
        routeId: null,
    };
    return { ...values, title: suggestTitle(values), capacity: suggestCapacity(values.sport) };
}

/** A pin that was never placed starts again from where the person is now. */
export function resumeDraft(draft, defaults) {
    if (!draft) return defaults;
    return { ...defaults, ...draft, pin: draft.pin.source ? defaults.pin : draft.pin };
}
