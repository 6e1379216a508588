import { z } from 'zod';
import { peopleQuery } from './friends.js';
import { person, standing } from './people.js';
import { optionalText, text } from './text.js';
import { id, queryValue } from './values.js';

export const PARTICIPATION_LIMITS = {
    message: { max: 200 },
    invitationsAtOnce: { max: 100 },
    heldSeats: { max: 50 },
    heldSeatName: { max: 40 },
    paceGroups: { max: 10 },
    paceGroupLabel: { max: 40 },
    paceGroupPace: { max: 40 },
};

export const sameLabel = (one, other) => one.label.toLowerCase() === other.label.toLowerCase();

const paceGroupInput = z.object({
    id: id.optional().describe('The group that this one edits, so that its people stay in it'),
    label: text({ ...PARTICIPATION_LIMITS.paceGroupLabel, missing: 'Name this group' }),
    pace: text({ ...PARTICIPATION_LIMITS.paceGroupPace, missing: 'Give its pace' }),
    leaderId: id.nullish().describe('Someone going. Null clears it, and leaving it out keeps it'),
});

export const paceGroupsInput = z
    .array(paceGroupInput, 'Send a list of pace groups')
    .max(
        PARTICIPATION_LIMITS.paceGroups.max,
        `Use at most ${PARTICIPATION_LIMITS.paceGroups.max} pace groups`,
    )
    .superRefine((groups, context) => {
        groups.slice(0, PARTICIPATION_LIMITS.paceGroups.max).forEach((group, index) => {
            const earlier = groups.slice(0, index);
            const refuse = (field, message) =>
                context.addIssue({ code: 'custom', path: [index, field], message });
            if (earlier.some((other) => sameLabel(other, group))) {
                refuse('label', 'Another group has this name');
            }
            if (group.leaderId && earlier.some(({ leaderId }) => leaderId === group.leaderId)) {
                refuse('leaderId', 'This person leads another group');
            }
        });
    });

export const joinRequest = z.object({
    paceGroupId: id.nullish(),
    message: optionalText(PARTICIPATION_LIMITS.message),
});

export const paceGroupChoice = z.object({ paceGroupId: id.nullable() });

const { max: MAX_INVITED } = PARTICIPATION_LIMITS.invitationsAtOnce;

export const newInvitations = z.object({
    userIds: z
        .array(id, 'Pick who to invite')
        .min(1, 'Pick who to invite')
        .max(MAX_INVITED, `Invite at most ${MAX_INVITED} people at a time`)
        .overwrite((userIds) => [...new Set(userIds)]),
});

export const newHeldSeat = z.object({
    name: text({ ...PARTICIPATION_LIMITS.heldSeatName, missing: 'Say who the seat is for' }),
});

export const attendanceMark = z.object({
    attended: z.boolean('Say whether they came').nullable(),
});

export const participantsQuery = peopleQuery.extend({
    status: queryValue(
        z.enum(
            ['going', 'waiting', 'requested', 'invited'],
            'Ask for going, waiting, requested or invited',
        ),
    ),
    manage: queryValue(z.stringbool('Use 1 or 0')).describe(
        "For a group's moderators, also lists people across a block",
    ),
});

const attended = z.boolean().nullable();

export const participant = person.extend({
    status: z.string(),
    joinedAt: z.date(),
    role: z.enum(['host', 'cohost']).nullable(),
    paceGroupId: z.string().nullable(),
    attended: attended.describe('For hosts and the person alone'),
    message: z.string().nullable().describe('What they wrote with a request'),
    standing: standing.nullable().describe('Given with each request'),
});

export const invitee = person.extend({
    status: z.enum(['going', 'waiting', 'requested', 'removed', 'invited']).nullable(),
});

export const substitute = invitee.extend({
    timesTogether: z.number().describe('Past activities in this sport with the viewer'),
});

/** What one activity on its own says about who is in it. */
export const participationDetail = {
    paceGroups: z.array(
        z.object({
            id: z.string(),
            label: z.string(),
            pace: z.string(),
            leader: person.nullable(),
            goingCount: z.number(),
        }),
    ),
    myPaceGroupId: z.string().nullable(),
    myAttendance: attended,
    overlappingPlan: z
        .object({ id: z.string(), title: z.string() })
        .nullable()
        .describe('Something else that the viewer is going to at the same time'),
    blockedPersonGoing: z.boolean(),
    waitingCount: z.number(),
    heldSeatCount: z.number(),
    hosting: z
        .object({
            requestCount: z.number(),
            presentCount: z.number(),
            absentCount: z.number(),
            heldSeats: z.array(z.object({ id: z.string(), name: z.string(), attended })),
        })
        .nullable()
        .describe('For those who manage the activity alone'),
};
