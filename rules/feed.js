import { z } from 'zod';
import { latitude, longitude } from './geo.js';
import { pageOf, pageQuery } from './paging.js';
import { sport } from './sports.js';
import { calendarDate, queryNumber, queryValue, timeZone } from './values.js';

export const RADIUS_STEPS_KM = [5, 10, 25, 50];
export const DEFAULT_RADIUS_KM = 25;
const MAX_RADIUS_KM = 100;

const RADIUS_MESSAGE = `Use a radius above 0 and up to ${MAX_RADIUS_KM} km`;
const BOX_MESSAGE = 'Use four numbers: west,south,east,north';

const box = z
    .string(BOX_MESSAGE)
    .regex(/^[^,\s]+(,[^,\s]+){3}$/, BOX_MESSAGE)
    .transform((edges) => edges.split(',').map(Number))
    .pipe(z.tuple([longitude, latitude, longitude, latitude]))
    .transform(([west, south, east, north]) => ({ west, south, east, north }));

/** Where distances are measured from. The default is the home area. */
export const originQuery = z.object({ lat: queryNumber(latitude), lng: queryNumber(longitude) });

export const activityListQuery = originQuery.extend(pageQuery.shape);

export const plansQuery = activityListQuery.extend({
    when: queryValue(z.enum(['upcoming', 'past'], 'Use upcoming or past'), 'upcoming'),
});

/** What the Feed and the Map both ask. */
export const nearbyQuery = originQuery.extend({
    radius: queryNumber(
        z.number(RADIUS_MESSAGE).positive(RADIUS_MESSAGE).max(MAX_RADIUS_KM, RADIUS_MESSAGE),
        DEFAULT_RADIUS_KM,
    ),
    sport: queryValue(sport),
    date: queryValue(calendarDate),
    tz: queryValue(timeZone),
    box: queryValue(box).describe('west,south,east,north: only the matches inside these edges'),
});

export const feedQuery = nearbyQuery.extend(pageQuery.shape);

const pin = z.object({
    id: z.string(),
    lat: z.number(),
    lng: z.number(),
    sport,
    count: z.number(),
});

export const pins = pageOf(pin).extend({
    total: z.number(),
    cellDegrees: z.number().describe('The grid that pins were merged on, or 0 for exact spots'),
});
