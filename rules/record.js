import { z } from 'zod';
import { person } from './people.js';
import { sport } from './sports.js';
import { queryValue, timeZone } from './values.js';

export const RECORD_WEEKS = 12;

export const recordQuery = z.object({ tz: queryValue(timeZone) });

export const record = z.object({
    activityCount: z.number(),
    totalMinutes: z.number(),
    weeks: z
        .array(z.object({ monday: z.string(), count: z.number() }))
        .describe(`The last ${RECORD_WEEKS} weeks in the given zone, this one last`),
    sports: z.array(z.object({ sport, count: z.number() })),
    partners: z.array(person.extend({ count: z.number() })),
});
