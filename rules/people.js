import { z } from 'zod';
import { latitude, longitude } from './geo.js';
import { sport } from './sports.js';
import { handle, text } from './text.js';

export const DISPLAY_NAME_LENGTH = { min: 2, max: 40 };

/** A person as others see them inside an object or a list. */
export const person = z.object({
    id: z.string(),
    handle: z.string(),
    displayName: z.string(),
    photoUrl: z.string().nullable(),
});

/** What helps someone decide whether to meet a stranger. */
export const standing = z.object({
    memberSince: z.string().describe('An ISO 8601 instant'),
    hostedCount: z.number().describe('Completed activities that they hosted'),
    mutualFriendCount: z.number(),
});

/** The signed-in person's own account. Its profile is null until they set it up. */
export const account = person.extend({
    handle: z.string().nullable(),
    displayName: z.string().nullable(),
    sports: z.array(sport),
    homeLat: z.number().nullable(),
    homeLng: z.number().nullable(),
    isNew: z.boolean(),
    rulesAcceptedAt: z.date().nullable(),
    createdAt: z.date(),
});

export const photoUrl = z.string('Upload the photo first').max(500);

export const profile = z.object({
    displayName: text({ ...DISPLAY_NAME_LENGTH, missing: 'Enter your name' }),
    handle,
    sports: z.array(sport, 'Pick your sports').overwrite((sports) => [...new Set(sports)]),
    homeLat: latitude,
    homeLng: longitude,
    photoUrl: photoUrl.nullish(),
});

export const profileSetup = profile.extend({
    acceptsRules: z.literal(true, 'Accept the community rules to continue'),
});

export const profileChanges = profileSetup.partial();

export const signInRequest = z.object({
    idToken: z.string('Send a Google ID token').min(1).max(8192),
});

export const session = z.object({ token: z.string(), isNew: z.boolean() });
