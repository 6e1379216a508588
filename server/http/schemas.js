import { id } from '@turnout/rules/values.js';
import { z } from 'zod';

/** The `params` of a route whose parameters are all ids. */
export function idParams(...names) {
    return z.object(Object.fromEntries(names.map((name) => [name, id])));
}

/** The `response` of a route that answers with `reply.status(204).send()`. */
export const noContent = { 204: z.undefined().describe('Done') };
