import { addDays, weeklyDates } from '@turnout/rules/series.js';
import { parseISO } from 'date-fns/parseISO';
import { weekdayName, WEEKDAYS } from '../constants/weekdays';
import { formatDay } from './times';

function nameDays(weekdays) {
    if (weekdays.length === WEEKDAYS.length) return 'day';
    const names = weekdays.map(weekdayName);
    const last = names.pop();
    return names.length === 0 ? last : `${names.join(', ')} and ${last}`;
}

/** The last day that a series meets, which can be earlier than its end date. */
export function formatLastDate(series) {
    return formatDay(parseISO(weeklyDates(addDays(series.untilDate, -6), series).at(-1)));
}

/** "Every Tuesday and Thursday until Thu 4 Mar". */
export function describeSeries(series) {
    return `Every ${nameDays(series.weekdays)} until ${formatLastDate(series)}`;
}
