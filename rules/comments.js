import { z } from 'zod';
import { pageOf, pageQuery } from './paging.js';
import { person } from './people.js';
import { text } from './text.js';
import { id, queryValue } from './values.js';

export const COMMENT_LIMITS = { body: { max: 500 }, perMinute: 10, pinned: 3 };

export const newComment = z.object({
    body: text({ ...COMMENT_LIMITS.body, missing: 'Write a comment first' }),
    isAnnouncement: z.boolean('Use true or false').default(false).describe('Hosts only'),
});

/** A comment as one viewer sees it. */
export const comment = z.object({
    id: z.string(),
    activityId: z.string(),
    authorId: z.string(),
    author: person,
    authorIsFriend: z.boolean(),
    body: z.string(),
    mentions: z.array(z.string()).describe('User ids'),
    mentionHandles: z.array(z.string()).describe('The handle that names each of them in the text'),
    isAnnouncement: z.boolean(),
    hidden: z.boolean(),
    createdAt: z.date(),
});

export const threadQuery = pageQuery.extend({
    from: queryValue(id).describe('Start at this comment, or at the newest if it is gone'),
});

/** The fields beside `items` are filled on the first page only. */
export const threadPage = pageOf(comment).extend({
    pinned: z.array(comment).describe('The latest announcements, which `items` also lists'),
    blockedCount: z
        .number()
        .describe('For hosts: comments that others see, but a block hides from them'),
    hasNewer: z.boolean().describe('Comments were written after `from`'),
    newerFrom: z
        .string()
        .nullable()
        .describe('The `from` that starts half a page newer; null to start at the newest'),
});
