import { RECORD_WEEKS } from '@turnout/rules/record.js';
import { addDays, weekdayOf } from '@turnout/rules/series.js';
import { hasEnded } from '../activities/phase.js';
import { canSee, managingRole } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { personColumns } from '../people/person.js';
import { seesPerson } from '../people/relations.js';
import { knownTimeZone, toInstant, toLocal } from '../time.js';

const PARTNERS_SHOWN = 5;

function recentWeeks(now, timeZone) {
    const today = toLocal(now, timeZone).date;
    const firstMonday = addDays(today, 1 - weekdayOf(today) - 7 * (RECORD_WEEKS - 1));
    return Array.from({ length: RECORD_WEEKS }, (_, week) => {
        const monday = addDays(firstMonday, 7 * week);
        return { monday, startAt: toInstant(monday, { timeZone }) };
    });
}

/** The `from` of a query over the finished activities `a` that the viewer went to. */
function attendedBy(viewerId, now) {
    return sql`
        from participations mine
        join activities a on a.id = mine.activity_id
            and mine.user_id = ${viewerId} and mine.status = 'going' and mine.attended is not false
            and a.status <> 'cancelled' and not a.taken_down
            and ${hasEnded(now)}`;
}

function listPartners(db, viewer) {
    // A partner's no-show is left out only for a host: the count must not reveal it to anyone else.
    return db.many(sql`
        select ${personColumns('u')}, together.count
        from (
            select theirs.user_id, count(*)
            ${attendedBy(viewer.id, db.now())}
            join participations theirs on theirs.activity_id = a.id and theirs.status = 'going'
            where theirs.user_id <> ${viewer.id} and ${canSee(viewer.id)}
                and (theirs.attended is not false or ${managingRole(viewer.id)} is null)
            group by theirs.user_id order by count desc, theirs.user_id
        ) together
        join users u on u.id = together.user_id
        where ${seesPerson(viewer.id, 'u')} is true
        order by together.count desc, together.user_id limit ${PARTNERS_SHOWN}`);
}

const sumOf = (tallies, field) => tallies.reduce((sum, tally) => sum + tally[field], 0);

/** What the viewer has done, as the `record` schema declares it. */
export async function readRecord(db, viewer, { tz = 'UTC' }) {
    const weeks = recentWeeks(db.now(), knownTimeZone(tz, 'tz'));
    const weekStarts = weeks.map(({ startAt }) => startAt);
    const tallies = await db.many(sql`
        select a.sport, width_bucket(a.start_at, ${weekStarts}::timestamptz[]) - 1 as week,
            count(*), sum(a.duration_min) as minutes
        ${attendedBy(viewer.id, db.now())}
        group by 1, 2 order by 1`);
    const countWhere = (field, value) =>
        sumOf(
            tallies.filter((tally) => tally[field] === value),
            'count',
        );

    return {
        activityCount: sumOf(tallies, 'count'),
        totalMinutes: sumOf(tallies, 'minutes'),
        weeks: weeks.map(({ monday }, index) => ({ monday, count: countWhere('week', index) })),
        sports: [...new Set(tallies.map(({ sport }) => sport))]
            .map((sport) => ({ sport, count: countWhere('sport', sport) }))
            .sort((one, other) => other.count - one.count),
        partners: await listPartners(db, viewer),
    };
}
