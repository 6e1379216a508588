import { Temporal } from 'temporal-polyfill';

const TIME_ZONE = 'America/Chicago';
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** The next such local time, as in 'Sat 08:30', that is an hour or more away. Spread it into an activity. */
export function next(weekdayAndTime, weeksLater = 0) {
    const [weekday, time] = weekdayAndTime.split(' ');
    const earliest = Temporal.Now.zonedDateTimeISO(TIME_ZONE).add({ hours: 1 });
    const thisWeek = earliest
        .add({ days: WEEKDAYS.indexOf(weekday) + 1 - earliest.dayOfWeek })
        .withPlainTime(time);
    const passed = Temporal.ZonedDateTime.compare(thisWeek, earliest) < 0;
    const start = thisWeek.add({ weeks: weeksLater + (passed ? 1 : 0) });
    return { startAt: start.toInstant().toString(), timeZone: TIME_ZONE };
}
