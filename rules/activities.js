import { z } from 'zod';
import { latitude, longitude } from './geo.js';
import { person } from './people.js';
import { sport } from './sports.js';
import { optionalText, text } from './text.js';
import { id, instant, timeZone } from './values.js';

export const PACE_LEVELS = ['easy', 'moderate', 'hard'];
export const VISIBILITIES = ['public', 'friends_of_friends', 'friends', 'group'];
export const PARTICIPATION_STATUSES = [
    'going',
    'waiting',
    'invited',
    'requested',
    'declined',
    'left',
    'removed',
];

export const ACTIVITY_LIMITS = {
    title: { min: 3, max: 80 },
    description: { max: 1000 },
    otherLabel: { max: 40 },
    placeLabel: { max: 120 },
    paceText: { max: 40 },
    capacity: { min: 2, max: 100 },
    durationMin: { min: 5, max: 2880 },
};

const wholeNumber = ({ min, max }, unit) => {
    const message = `Use ${min} to ${max} ${unit}`;
    return z.int(message).min(min, message).max(max, message);
};

const paceLevel = z.enum(PACE_LEVELS, 'Pick a pace');
const visibility = z.enum(VISIBILITIES, 'Pick who can see it');

export const newActivity = z.object({
    sport,
    otherLabel: optionalText(ACTIVITY_LIMITS.otherLabel),
    title: text({ ...ACTIVITY_LIMITS.title, missing: 'Give it a title' }),
    description: optionalText(ACTIVITY_LIMITS.description),
    startAt: instant,
    timeZone: timeZone.default('UTC'),
    durationMin: wholeNumber(ACTIVITY_LIMITS.durationMin, 'minutes'),
    lat: latitude,
    lng: longitude,
    placeLabel: text({ ...ACTIVITY_LIMITS.placeLabel, missing: 'Name the meeting point' }),
    paceLevel,
    paceText: optionalText(ACTIVITY_LIMITS.paceText),
    capacity: wholeNumber(ACTIVITY_LIMITS.capacity, 'people').nullish(),
    visibility,
    groupId: id.nullish(),
    needsApproval: z.boolean().default(false),
});

/** An activity as one viewer sees it. */
export const activity = z.object({
    id: z.string(),
    hostId: z.string().nullable(),
    host: person.nullable().describe('Null once the host has deleted their account'),
    groupId: z.string().nullable(),
    groupName: z.string().nullable(),
    seriesId: z.string().nullable(),
    sport,
    otherLabel: z.string().nullable(),
    title: z.string(),
    description: z.string().nullable(),
    startAt: z.date(),
    timeZone: z.string(),
    durationMin: z.number(),
    lat: z.number(),
    lng: z.number(),
    placeLabel: z.string().nullable(),
    approximate: z
        .boolean()
        .describe('The pin is rounded, and the label and people are withheld, until approval'),
    distanceKm: z.number().nullable(),
    paceLevel,
    paceText: z.string().nullable(),
    hasPaceGroups: z.boolean(),
    capacity: z.number().nullable(),
    visibility,
    needsApproval: z.boolean(),
    status: z.enum(['scheduled', 'cancelled', 'completed']),
    photoUrls: z.array(z.string()),
    goingCount: z.number().describe('Seats taken, the host and held seats included'),
    goingPreview: z.array(person).describe('Up to three of the people going, friends first'),
    myStatus: z.enum(PARTICIPATION_STATUSES).nullable(),
    waitlistPosition: z.number().nullable(),
    updatedAt: z.date(),
});

export function isFull({ capacity, goingCount }) {
    return capacity !== null && goingCount >= capacity;
}

/** One activity on its own, with what lists leave out. */
export const activityDetail = activity.extend({
    myRole: z.enum(['host', 'cohost', 'moderator']).nullable(),
});
