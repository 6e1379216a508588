import { z } from 'zod';
import { originQuery } from './feed.js';
import { latitude, longitude } from './geo.js';
import { pageQuery } from './paging.js';
import { person, standing } from './people.js';
import { sport } from './sports.js';
import { searchText, text } from './text.js';
import { id, queryValue } from './values.js';

export const GROUP_LIMITS = { name: { min: 2, max: 80 }, description: { min: 0, max: 1000 } };

const groupType = z.enum(['open', 'moderated'], 'Pick who can join');
const groupRole = z.enum(['owner', 'moderator', 'member']);

const groupFields = z.object({
    name: text({ ...GROUP_LIMITS.name, missing: 'Give the group a name' }),
    description: text({ ...GROUP_LIMITS.description, missing: 'Use text here' })
        .nullable()
        .transform((value) => value ?? ''),
    type: groupType,
    lat: latitude,
    lng: longitude,
});

export const newGroup = groupFields.extend({
    description: groupFields.shape.description.default(''),
});
export const groupChanges = groupFields.partial();
export const roleChange = z.object({
    role: groupRole.exclude(['owner'], 'Pick moderator or member'),
});
export const ownerChange = z.object({ userId: id });
export const newShare = z.object({ groupId: id });

export const discoverQuery = originQuery.extend({ ...pageQuery.shape, q: queryValue(searchText) });
export const queueQuery = pageQuery.extend({
    kind: queryValue(z.enum(['request', 'comment'], 'Use request or comment')),
});

/** A group as one viewer sees it. */
export const group = z.object({
    id: z.string(),
    name: z.string(),
    description: z.string(),
    type: groupType,
    ownerId: z.string(),
    lat: z.number(),
    lng: z.number(),
    createdAt: z.date(),
    memberCount: z.number(),
    nextActivity: z
        .object({ id: z.string(), title: z.string(), sport, startAt: z.date() })
        .nullable(),
    myRole: groupRole.nullable().describe('Null unless the viewer is an active member'),
    myStatus: z.enum(['requested', 'active', 'removed']).nullable(),
    requestCount: z.number().nullable().describe('For the owner and moderators'),
});

export const nearbyGroup = group.extend({ distanceKm: z.number() });

/** One group on its own, with what lists leave out. */
export const groupDetail = group.extend({
    memberPreview: z.array(person).describe('The first few members that the viewer may see'),
    reportedCount: z.number().nullable().describe('For the owner and moderators'),
    hostsUpcoming: z.boolean().describe('Whether the viewer hosts an upcoming activity in it'),
});

export const groupMember = person.extend({
    role: groupRole,
    status: z.literal('active'),
    joinedAt: z.date(),
});

const joinRequest = person.extend({
    kind: z.literal('request'),
    waitingSince: z.date(),
    wasRemoved: z.boolean(),
    standing,
});

const reportedComment = z.object({
    kind: z.literal('comment'),
    waitingSince: z.date(),
    id: z.string(),
    author: person,
    body: z.string(),
    hidden: z.boolean(),
    activityId: z.string(),
    activityTitle: z.string(),
    reportCount: z.number(),
    reasons: z.array(z.string()),
});

export const queueItem = z.discriminatedUnion('kind', [joinRequest, reportedComment]);

export const isModerator = ({ myRole }) => myRole === 'owner' || myRole === 'moderator';

export const showsMembers = ({ type, myStatus }) => type === 'open' || myStatus === 'active';

/** Whether the viewer of a group may remove a member who has this role. */
export function mayRemove({ myRole }, role) {
    return myRole === 'owner' ? role !== 'owner' : myRole === 'moderator' && role === 'member';
}
