import { COMMENT_LIMITS } from '@turnout/rules/comments.js';
import { sql } from '../database/sql.js';
import { rateLimited } from '../http/errors.js';
import { MINUTE_MS } from '../time.js';

const { perMinute } = COMMENT_LIMITS;

/**
 * Counts a comment, or refuses it if that would make too many in any 60 seconds. The routes' own
 * limits would not do: they count retries and refusals, and allow twice as many across a reset.
 */
export async function countComment(tx, viewer) {
    const now = tx.now();
    const { latest } = await tx.one(sql`
        insert into comment_times as earlier (author_id, latest)
        values (${viewer.id}, array[${now}::timestamptz])
        on conflict (author_id) do update set latest = excluded.latest || earlier.latest[1:${perMinute}]
        returning latest`);
    const waitMs = latest.length > perMinute ? MINUTE_MS - (now - latest[perMinute]) : 0;
    if (waitMs > 0) {
        throw rateLimited(
            `You can post ${perMinute} comments a minute. Wait a moment, then send it again.`,
            Math.ceil(waitMs / 1000),
        );
    }
}
