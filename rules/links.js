import { z } from 'zod';

/** What an address that opens the app starts with. */
export const LINK_PREFIX = 'turnout://';

export const LINK_TOKEN_BYTES = 16;

export const linkToken = z.string().regex(/^[\w-]{22}$/);

export const secretAddress = z.object({
    url: z.string().nullable().describe('Opens without signing in. Null until one is made.'),
});

export const linkTarget = z.object({
    activityId: z.string().nullable(),
    groupId: z.string().nullable(),
});
