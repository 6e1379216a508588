import { sql } from '../database/sql.js';
import { unauthorized } from './errors.js';

/**
 * Adds `request.write(work, { alsoLock })`: a transaction that holds the viewer's row. One person's
 * writes therefore run one at a time, and none slips in behind their deletion. A write that changes
 * what two people are to each other passes the other's id as `alsoLock`.
 */
export function serializeWrites(app) {
    app.decorateRequest('write', function write(work, { alsoLock = null } = {}) {
        return app.db.transaction(async (tx) => {
            const locked = await tx.many(sql`
                select id from users
                where id in (${this.viewer.id}, ${alsoLock})
                    and deletion_requested_at is null and suspended_at is null
                order by id for no key update`);
            if (!locked.some(({ id }) => id === this.viewer.id)) throw unauthorized();
            return work(tx);
        });
    });
}

/**
 * A handler that runs `change(tx, request)` as a write and answers 204. `otherPersonIn(request)`
 * gives its `alsoLock`.
 */
export function writeOnly(change, otherPersonIn) {
    return async (request, reply) => {
        await request.write((tx) => change(tx, request), { alsoLock: otherPersonIn?.(request) });
        return reply.status(204).send();
    };
}
