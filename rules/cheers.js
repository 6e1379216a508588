import { z } from 'zod';
import { pageQuery } from './paging.js';
import { person } from './people.js';
import { id, queryValue } from './values.js';

/** No `targetUserId` means the activity itself. */
export const cheerTarget = z.object({ targetUserId: id.nullish() });

export const cheerTargetQuery = z.object({ targetUserId: queryValue(id) });

export const cheersQuery = pageQuery.extend(cheerTargetQuery.shape);

/** The person who cheered, and for whom. */
export const cheer = person.extend({
    activityId: z.string(),
    userId: z.string(),
    targetUserId: z.string().nullable(),
    target: person.nullable(),
    createdAt: z.date(),
});

export const cheerCounts = z.object({
    counts: z.array(
        z.object({ targetUserId: z.string().nullable(), count: z.number(), mine: z.boolean() }),
    ),
});
