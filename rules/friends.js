import { z } from 'zod';
import { pageOf, pageQuery } from './paging.js';
import { person, standing } from './people.js';
import { sport } from './sports.js';
import { searchText } from './text.js';
import { id, queryValue } from './values.js';

/** The body of a friend request or a block. */
export const otherPerson = z.object({ userId: id });

export const peopleQuery = pageQuery.extend({
    q: queryValue(searchText.overwrite((typed) => typed.replace(/^@\s*/, ''))),
});

/** A person, with where the viewer stands with them. */
export const relatedPerson = person.extend({
    friendStatus: z.enum(['none', 'outgoing', 'incoming', 'friends', 'self']),
    friendRequestId: z.string().nullable().describe('The request to answer, when incoming'),
    mutualFriendCount: z.number(),
});

export const suggestedPerson = relatedPerson.extend({ sharedSports: z.array(sport) });

export const personProfile = relatedPerson.extend({
    ...standing.shape,
    memberSince: z.date(),
    sports: z.array(sport),
    friendCount: z.number(),
    mutualFriends: z.array(person).describe('Up to 20 of them, by name'),
    hidden: z.boolean().describe('The viewer has hidden what this person posts'),
});

export const friendship = z.object({
    id: z.string(),
    requesterId: z.string(),
    addresseeId: z.string(),
    status: z.enum(['pending', 'accepted']).describe('A declined request reads as pending'),
    createdAt: z.date(),
    person: relatedPerson.describe('The other one'),
});

export const friendRequestsQuery = pageQuery.extend({
    direction: queryValue(z.enum(['incoming', 'outgoing'], 'Use incoming or outgoing')),
});

export const friendRequests = pageOf(friendship).extend({ incomingCount: z.number() });
