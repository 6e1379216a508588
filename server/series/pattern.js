import { addDays, untilDateProblem, weekdayOf } from '@turnout/rules/series.js';
import { assignments, newRow, sql } from '../database/sql.js';
import { invalid } from '../http/errors.js';
import { toLocal } from '../time.js';
import { weeklyStarts } from './localTimes.js';

/** Stores a new activity's weekly pattern, and returns its id and the starts of its dates. */
export async function startSeries(tx, { hostId, startAt, timeZone }, recurrence) {
    const { date: firstDate, clockTime } = toLocal(startAt, timeZone);
    const today = toLocal(tx.now(), timeZone).date;
    const problem = untilDateProblem(recurrence, { firstDate, today });
    if (problem) throw invalid({ 'recurrence.untilDate': problem });

    const series = { ...recurrence, hostId, clockTime, timeZone };
    const { id } = await tx.one(sql`insert into series ${newRow(series)} returning id`);
    return { seriesId: id, starts: weeklyStarts(firstDate, series) };
}

/** Moves the pattern with its dates, so that an extension carries on from where they now are. */
export async function movePattern(tx, seriesId, { days, clockTime, timeZone }) {
    const series = await tx.one(sql`select * from series where id = ${seriesId}`);
    const untilDate = addDays(series.untilDate, days);
    const forward = weekdayOf(untilDate) - weekdayOf(series.untilDate) + 7;
    const weekdays = series.weekdays.map((weekday) => (weekday + forward) % 7 || 7).sort();
    await tx.run(sql`
        update series set ${assignments({ weekdays, untilDate, clockTime, timeZone })}
        where id = ${seriesId}`);
}
