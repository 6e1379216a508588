import { isFull } from '@turnout/rules/activities.js';
import { PARTICIPATION_LIMITS } from '@turnout/rules/participation.js';
import { newRow, sql } from '../database/sql.js';
import { conflict } from '../http/errors.js';
import { activityIsFull } from './joining.js';
import { lockToManage } from './managing.js';
import { fillSeats } from './seats.js';

/** Keeps a free seat for someone who is not on Turnout, and returns its id. */
export async function holdSeat(tx, viewer, activityId, { name }) {
    const activity = await lockToManage(tx, viewer, activityId);
    if (isFull(activity)) throw activityIsFull();
    const { max } = PARTICIPATION_LIMITS.heldSeats;
    const held = await tx.run(sql`select from held_seats where activity_id = ${activityId}`);
    if (held >= max) throw conflict('too_many', `You can hold at most ${max} seats`);

    const { id } = await tx.one(sql`
        insert into held_seats ${newRow({ activityId, name, createdAt: tx.now() })} returning id`);
    return id;
}

export async function releaseHeldSeat(tx, viewer, activityId, { seatId }) {
    await lockToManage(tx, viewer, activityId);
    await tx.run(sql`delete from held_seats where id = ${seatId} and activity_id = ${activityId}`);
    await fillSeats(tx, [activityId]);
}
