import { RECORD_WEEKS } from '@turnout/rules/record.js';
import { Temporal } from 'temporal-polyfill';
import { canSee, managingRole } from '../activities/visibility.js';
import { sql } from '../database/sql.js';
import { personColumns } from '../people/person.js';
import { seesPerson } from '../people/relations.js';
import { knownTimeZone } from '../time.js';

const PARTNERS_SHOWN = 5;

function recentWeeks(now, timeZone) {
    const today = Temporal.Instant.from(now.toISOString())
        .toZonedDateTimeISO(timeZone)
        .toPlainDate();
    return Array.from({ length: RECORD_WEEKS }, (_, index) => {
        const monday = today.subtract({
            weeks: RECORD_WEEKS - 1 - index,
            days: today.dayOfWeek - 1,
        });
        const startAt = new Date(monday.toZonedDateTime(timeZone).epochMilliseconds);
        return { monday: monday.toString(), startAt };
    });
}

/** The `from` of a query over the finished activities `a` that the viewer went to. */
function attendedBy(viewerId, now) {
    return sql`
        from participations mine
        join activities a on a.id = mine.activity_id
            and mine.user_id = ${viewerId} and mine.status = 'going' and mine.attended is not false
            and a.status <> 'cancelled' and not a.taken_down
            and ends_at(a.start_at, a.duration_min) <= ${now}`;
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
