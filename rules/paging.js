import { z } from 'zod';
import { queryNumber, queryValue } from './values.js';

export const PAGE_SIZE = { default: 20, max: 100 };

const LIMIT_MESSAGE = `Ask for 1 to ${PAGE_SIZE.max} items`;

export const pageQuery = z.object({
    cursor: queryValue(z.string().max(600)),
    limit: queryNumber(
        z.int(LIMIT_MESSAGE).min(1, LIMIT_MESSAGE).max(PAGE_SIZE.max, LIMIT_MESSAGE),
        PAGE_SIZE.default,
    ),
});

export function pageOf(item) {
    return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
