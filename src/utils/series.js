import { parseISO } from 'date-fns';
import { weekdayName, WEEKDAYS } from '../constants/weekdays';
import { formatDay } from './times';

function nameDays(weekdays) {
    if (weekdays.length === WEEKDAYS.length) return 'day';
    const names = weekdays.map(weekdayName);
    const last = names.pop();
    return names.length === 0 ? last : `${names.join(', ')} and ${last}`;
}

/** "Every Tuesday and Thursday until Thu 4 Mar". */
export function describeSeries({ weekdays, untilDate }) {
    return `Every ${nameDays(weekdays)} until ${formatDay(parseISO(untilDate))}`;
}
