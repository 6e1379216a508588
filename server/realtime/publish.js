import { sql } from '../database/sql.js';

export const EVENTS_CHANNEL = 'turnout_events';

// A NOTIFY payload of 8,000 bytes fails its transaction, and a delivery takes up to 80.
const DELIVERIES_PER_MESSAGE = 90;

async function send(tx, messages) {
    if (messages.length === 0) return;
    await tx.run(sql`
        select pg_notify(${EVENTS_CHANNEL}, message::text)
        from json_array_elements(${JSON.stringify(messages)}) message`);
}

/**
 * Sends `frame` to people's sockets on every instance, if and when the transaction commits.
 * Each delivery is `[userId]`, or `[userId, id]` where each person's frame has an id of its own.
 */
export async function publish(tx, frame, deliveries) {
    const messages = [];
    for (let start = 0; start < deliveries.length; start += DELIVERIES_PER_MESSAGE) {
        messages.push({
            frame,
            deliveries: deliveries.slice(start, start + DELIVERIES_PER_MESSAGE),
        });
    }
    await send(tx, messages);
}

/** Closes one session's sockets, or all of a person's where `sessionId` is absent. */
export async function closeSockets(tx, { userId, sessionId }) {
    await send(tx, [{ close: { userId, sessionId } }]);
}
