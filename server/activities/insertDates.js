import { sql } from '../database/sql.js';

/** Stores one activity like `model` for each start, with its host going. Returns the ids by start. */
export async function insertDates(tx, model, starts) {
    const dates = await tx.many(sql`
        with dates as (
            insert into activities (
                host_id, group_id, series_id, sport, other_label, title, description, start_at,
                time_zone, duration_min, lat, lng, place_label, pace_level, pace_text, capacity,
                visibility, needs_approval, route_id, updated_at)
            values (
                ${model.hostId}, ${model.groupId}, ${model.seriesId}, ${model.sport},
                ${model.otherLabel}, ${model.title}, ${model.description},
                unnest(${starts}::timestamptz[]), ${model.timeZone}, ${model.durationMin},
                ${model.lat}, ${model.lng}, ${model.placeLabel}, ${model.paceLevel},
                ${model.paceText}, ${model.capacity}, ${model.visibility}, ${model.needsApproval},
                ${model.routeId}, ${tx.now()})
            returning id, host_id, start_at, updated_at
        ), seats as (
            insert into participations (activity_id, user_id, status, joined_at)
            select id, host_id, 'going', updated_at from dates
        )
        select id from dates order by start_at`);
    return dates.map(({ id }) => id);
}
