import { text } from '@turnout/rules/text.js';
import { id, instant } from '@turnout/rules/values.js';
import { z } from 'zod';
import { invalid } from '../http/errors.js';
import { join, raw, sql } from './sql.js';

const KEY_TYPES = {
    uuid: id,
    timestamptz: instant.transform((value) => new Date(value)),
    bigint: z.int(),
    float8: z.number(),
    text: text({ min: 0, max: 400 }),
};

/**
 * Keyset paging over one total order. Each key is `[field of the row, SQL expression, SQL type]`.
 *
 *     const order = pagedBy([['seq', 'c.seq', 'bigint']], 'desc');
 *     const rows = await db.many(sql`... where ${order.after(page)} ${order.take(page)}`);
 *     return order.toPage(rows, page);
 */
export function pagedBy(keys, direction = 'asc') {
    const cursorSchema = z.tuple(keys.map(([, , type]) => KEY_TYPES[type]));
    const expressions = keys.map(([, expression]) => expression);
    const ordering = raw(expressions.map((expression) => `${expression} ${direction}`).join(', '));
    const comparison = raw(`(${expressions.join(', ')}) ${direction === 'asc' ? '>' : '<'}`);

    function decode(cursor) {
        try {
            return cursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
        } catch {
            throw invalid({ cursor: 'This cursor did not come from this list' });
        }
    }

    function encode(row) {
        return Buffer.from(JSON.stringify(keys.map(([field]) => row[field]))).toString('base64url');
    }

    return {
        after({ cursor }) {
            if (!cursor) return sql`true`;
            const values = decode(cursor).map(
                (value, index) => sql`${value}::${raw(keys[index][2])}`,
            );
            return sql`${comparison} (${join(values)})`;
        },
        // The extra row tells whether another page follows.
        take: ({ limit }) => sql`order by ${ordering} limit ${limit + 1}`,
        toPage: (rows, { limit }) => ({
            items: rows.slice(0, limit),
            nextCursor: rows.length > limit ? encode(rows[limit - 1]) : null,
        }),
    };
}
