import { z } from 'zod';
import { pageOf, pageQuery } from './paging.js';
import { person } from './people.js';
import { id, queryValue } from './values.js';

/** What `targetId` names, for each type of notification. */
export const NOTIFICATION_TARGETS = {
    friend_request: 'user',
    friend_accepted: 'user',
    friend_activity: 'activity',
    invitation: 'activity',
    join: 'activity',
    join_request: 'activity',
    join_approved: 'activity',
    join_declined: 'activity',
    waitlist_promoted: 'activity',
    seat_opened: 'activity',
    seat_lost: 'activity',
    participant_removed: 'activity',
    cohost_added: 'activity',
    activity_changed: 'activity',
    activity_cancelled: 'activity',
    series_ending: 'activity',
    comment: 'comment',
    mention: 'comment',
    announcement: 'comment',
    cheer: 'activity',
    group_activity: 'activity',
    group_request: 'group',
    group_approved: 'group',
    moderator_added: 'group',
    group_transferred: 'group',
};

export const NOTIFICATION_TYPES = Object.keys(NOTIFICATION_TARGETS);

const MAX_IDS_MARKED_AT_ONCE = 500;

const notificationType = z.enum(NOTIFICATION_TYPES, 'This is not a type of notification');

export const notification = z.object({
    id: z.string(),
    userId: z.string(),
    type: notificationType,
    targetId: z.string(),
    activityId: z.string().nullable(),
    groupId: z.string().nullable(),
    read: z.boolean(),
    createdAt: z.date(),
    actor: person.nullable(),
    activityTitle: z.string().nullable(),
    activityStartAt: z.date().nullable(),
    groupName: z.string().nullable(),
    commentBody: z.string().nullable(),
    targetGone: z.boolean().describe('There is nothing left to open'),
});

export const notificationsQuery = pageQuery.extend({
    unread: queryValue(z.stringbool('Use unread=1 for unread notifications only')),
});

export const notificationPage = pageOf(notification).extend({ unreadCount: z.number() });

export const notificationsRead = z.object({
    ids: z
        .array(id, 'Send a list of ids')
        .max(MAX_IDS_MARKED_AT_ONCE, `Send at most ${MAX_IDS_MARKED_AT_ONCE} ids`)
        .optional()
        .describe('Leave it out to mark them all'),
});

/** Whether the person gets each type. */
export const notificationSettings = z.strictObject(
    Object.fromEntries(NOTIFICATION_TYPES.map((type) => [type, z.boolean('Use true or false')])),
);

export const notificationSettingChanges = notificationSettings.partial();
