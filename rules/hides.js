import { z } from 'zod';
import { person } from './people.js';
import { id } from './values.js';

const targetType = z.enum(['activity', 'user', 'comment'], 'Use activity, user or comment');

export const hideTarget = z.object({ targetType, targetId: id });

export const hiddenItem = z.object({
    targetType,
    targetId: z.string(),
    createdAt: z.date(),
    person: person.nullable().describe('The person, the host or the author'),
    text: z.string().nullable().describe('The title of an activity, or the body of a comment'),
    startAt: z.date().nullable().describe('When the activity starts'),
});
