import { z } from 'zod';
import { latitude, longitude } from './geo.js';
import { paceGroupsInput, participationDetail } from './participation.js';
import { person, photoUrl, standing } from './people.js';
import { recurrence, scope, series } from './series.js';
import { sport } from './sports.js';
import { optionalText, text } from './text.js';
import { id, instant, queryValue, timeZone } from './values.js';

const PACE_LEVELS = ['easy', 'moderate', 'hard'];
const VISIBILITIES = ['public', 'friends_of_friends', 'friends', 'group'];
const PARTICIPATION_STATUSES = [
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
    photos: { max: 4 },
};

const wholeNumber = ({ min, max }, unit) => {
    const message = `Use ${min} to ${max} ${unit}`;
    return z.int(message).min(min, message).max(max, message);
};

const paceLevel = z.enum(PACE_LEVELS, 'Pick a pace');
const visibility = z.enum(VISIBILITIES, 'Pick who can see it');

// No defaults here: an edit would write them over the fields that it left out.
const activityFields = z.object({
    sport,
    otherLabel: optionalText(ACTIVITY_LIMITS.otherLabel),
    title: text({ ...ACTIVITY_LIMITS.title, missing: 'Give it a title' }),
    description: optionalText(ACTIVITY_LIMITS.description),
    startAt: instant,
    timeZone,
    durationMin: wholeNumber(ACTIVITY_LIMITS.durationMin, 'minutes'),
    lat: latitude,
    lng: longitude,
    placeLabel: text({ ...ACTIVITY_LIMITS.placeLabel, missing: 'Name the meeting point' }),
    paceLevel,
    paceText: optionalText(ACTIVITY_LIMITS.paceText),
    capacity: wholeNumber(ACTIVITY_LIMITS.capacity, 'people').nullish(),
    visibility,
    groupId: id.nullish(),
    needsApproval: z.boolean().optional(),
    photoUrls: z
        .array(photoUrl)
        .max(ACTIVITY_LIMITS.photos.max, `Add at most ${ACTIVITY_LIMITS.photos.max} photos`)
        .optional(),
    paceGroups: paceGroupsInput.optional(),
    routeId: id.nullish(),
});

export const newActivity = activityFields.extend({
    timeZone: timeZone.default('UTC'),
    needsApproval: z.boolean().default(false),
    recurrence: recurrence.nullish(),
});

export const activityChanges = activityFields.partial().extend({ scope });

export const cancellation = z.object({ scope });

/** An audience that the host is thinking of. No `groupId` means no group. */
export const audienceQuery = z.object({ visibility, groupId: queryValue(id), scope });

export const audienceLoss = z.object({
    count: z
        .number()
        .describe('People who would lose a seat, place in line, request or invitation'),
});

export const AUDIENCE_FIELDS = ['visibility', 'groupId'];

/** A change to one of these is told to the people going. */
export const TIME_AND_PLACE_FIELDS = ['startAt', 'durationMin', 'lat', 'lng', 'placeLabel'];

export function visibilitiesFor(groupId) {
    return groupId ? ['public', 'group'] : ['public', 'friends_of_friends', 'friends'];
}

export const PAST_START = 'Pick a time in the future';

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

export function endOf({ startAt, durationMin }) {
    return new Date(new Date(startAt).getTime() + durationMin * 60_000);
}

/** 'upcoming', 'started', 'completed' or 'cancelled'. The stored status can lag behind the clock. */
export function phaseOf(activity, now) {
    if (activity.status !== 'scheduled') return activity.status;
    if (endOf(activity) <= now) return 'completed';
    return new Date(activity.startAt) <= now ? 'started' : 'upcoming';
}

/** Whether the viewer can still edit or cancel it. */
export function isEditable(activity, now) {
    return Boolean(activity.myRole) && ['upcoming', 'started'].includes(phaseOf(activity, now));
}

/** One activity on its own, with what lists leave out. */
export const activityDetail = activity.extend({
    myRole: z.enum(['host', 'cohost', 'moderator']).nullable(),
    series: series.nullable(),
    routeId: z.string().nullable(),
    hostStanding: standing.nullable(),
    ...participationDetail,
});
