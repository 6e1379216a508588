import { randomUUID } from 'node:crypto';
import { sameLabel } from '@turnout/rules/participation.js';
import { sql } from '../database/sql.js';
import { invalid } from '../http/errors.js';

/** For each wanted group, the stored one that it continues: by `key`, or else by its label. */
function pairUp(wanted, stored, key) {
    const byKey = wanted.map((group) => stored.find((old) => old[key] === group[key]));
    const unclaimed = stored.filter((old) => !byKey.includes(old));
    return wanted.map(
        (group, index) => byKey[index] ?? unclaimed.find((old) => sameLabel(old, group)),
    );
}

/** Resolves to a test of whether a leader named in `groups` is going on a date. */
async function loadLeaderSeats(tx, activityIds, groups) {
    const seats = await tx.many(sql`
        select activity_id, user_id from participations
        where activity_id = any(${activityIds}) and status = 'going'
            and user_id = any(${groups.map(({ leaderId }) => leaderId)})`);
    const keys = new Set(seats.map(({ activityId, userId }) => activityId + userId));
    return (activityId, userId) => keys.has(activityId + userId);
}

async function replaceGroups(tx, activityIds, rows) {
    await tx.run(sql`
        delete from pace_groups
        where activity_id = any(${activityIds}) and id <> all(${rows.map(({ id }) => id)})`);
    await tx.run(sql`
        insert into pace_groups
        select * from json_populate_recordset(null::pace_groups, ${JSON.stringify(rows)})
        on conflict (id) do update
        set lineage_id = excluded.lineage_id, position = excluded.position, label = excluded.label,
            pace = excluded.pace, leader_id = excluded.leader_id`);
}

function putLeadersInTheirGroups(tx, activityIds) {
    return tx.run(sql`
        update participations p set pace_group_id = g.id
        from pace_groups g
        where g.activity_id = any(${activityIds})
            and p.activity_id = g.activity_id and p.user_id = g.leader_id`);
}

/**
 * Makes `groups` the pace groups of each of these locked activities. A group that continues keeps
 * its id, and so its people. The ids in `groups` are those of the activity `editedId`. A new leader
 * must be going to that one, and also leads on the other dates that they are going to.
 */
export async function setPaceGroups(tx, activityIds, groups, { editedId = activityIds[0] } = {}) {
    const stored = await tx.many(
        sql`select * from pace_groups where activity_id = any(${activityIds})`,
    );
    const storedOn = (activityId) => stored.filter((group) => group.activityId === activityId);
    const isGoing = await loadLeaderSeats(tx, activityIds, groups);

    const wanted = pairUp(groups, storedOn(editedId), 'id').map((old, index) => {
        const { leaderId } = groups[index];
        if (leaderId && !isGoing(editedId, leaderId)) {
            throw invalid({ [`paceGroups.${index}.leaderId`]: 'Pick a leader who is going' });
        }
        return {
            ...groups[index],
            lineageId: old?.lineageId ?? randomUUID(),
            changesLeader: leaderId !== undefined && leaderId !== old?.leaderId,
        };
    });

    const rows = activityIds.flatMap((activityId) => {
        const handovers = wanted.filter(
            ({ changesLeader, leaderId }) =>
                changesLeader && (leaderId === null || isGoing(activityId, leaderId)),
        );
        return pairUp(wanted, storedOn(activityId), 'lineageId').map((old, position) => {
            const group = wanted[position];
            const leaderMoved = handovers.some(({ leaderId }) => leaderId === old?.leaderId);
            const keptLeaderId = leaderMoved ? null : old?.leaderId;
            return {
                id: old?.id ?? randomUUID(),
                activity_id: activityId,
                lineage_id: group.lineageId,
                position,
                label: group.label,
                pace: group.pace,
                leader_id: handovers.includes(group) ? group.leaderId : keptLeaderId,
            };
        });
    });
    await replaceGroups(tx, activityIds, rows);
    await putLeadersInTheirGroups(tx, activityIds);
}

/** Gives new dates the pace groups of `fromId`. Call it once their host is going. */
export async function copyPaceGroups(tx, fromId, toIds) {
    await tx.run(sql`
        insert into pace_groups (activity_id, lineage_id, position, label, pace, leader_id)
        select copy.id, g.lineage_id, g.position, g.label, g.pace, leader.user_id
        from pace_groups g
        cross join unnest(${toIds}::uuid[]) copy (id)
        left join participations leader on leader.activity_id = copy.id
            and leader.user_id = g.leader_id and leader.status = 'going'
        where g.activity_id = ${fromId}`);
    await putLeadersInTheirGroups(tx, toIds);
}

export async function requirePaceGroup(tx, activityId, paceGroupId) {
    if (!paceGroupId) return;
    const exists = await tx.run(
        sql`select from pace_groups where id = ${paceGroupId} and activity_id = ${activityId}`,
    );
    if (!exists) throw invalid({ paceGroupId: "Pick one of this activity's pace groups" });
}

/** Whoever has left the group that they led, or the activity, stops leading. */
export function dropAbsentLeaders(tx, activityIds) {
    return tx.run(sql`
        update pace_groups g set leader_id = null
        from participations p
        where g.activity_id = any(${activityIds})
            and p.activity_id = g.activity_id and p.user_id = g.leader_id
            and p.pace_group_id is distinct from g.id`);
}
