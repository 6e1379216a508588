import { NOTIFICATION_TARGETS } from '@turnout/rules/notifications.js';
import { GONE_MESSAGES, NOTIFICATION_WORDING, UNKNOWN_WORDING } from '../constants/notifications';
import { formatDayAndClock } from './times';

function detailOf({ type, commentBody, activityStartAt }) {
    if (NOTIFICATION_TARGETS[type] !== 'comment') {
        return activityStartAt && formatDayAndClock(activityStartAt);
    }
    return commentBody ? `“${commentBody}”` : GONE_MESSAGES.comment;
}

/**
 * Who did what to which activity or group.
 * @returns {{ icon: string, phrases: { text: string, isName: boolean }[], detail: string | null }}
 */
export function describeNotification(notification) {
    const { type, actor, activityTitle, groupName } = notification;
    const { icon, text, unnamed = text } = NOTIFICATION_WORDING[type] ?? UNKNOWN_WORDING;
    const names = {
        '{actor}': actor?.displayName ?? 'Someone',
        '{activity}': activityTitle,
        '{group}': groupName ?? 'a deleted group',
    };
    const phrases = (actor ? text : unnamed)
        .split(/(\{\w+\})/)
        .map((piece) => ({ text: names[piece] ?? piece, isName: piece in names }));
    return { icon, phrases, detail: detailOf(notification) };
}

/** The screen where the person can act on a notification, as `[name, params]`. */
export function destinationOf({ type, targetId, activityId }) {
    const byType = {
        friend_request: ['People', { tab: 'requests' }],
        join_request: ['Participants', { activityId, tab: 'requested' }],
        seat_opened: ['Substitutes', { activityId }],
        group_request: ['ModerationQueue', { groupId: targetId }],
    };
    const byTarget = {
        user: ['Person', { userId: targetId }],
        activity: ['Activity', { activityId }],
        comment: ['Comments', { activityId, commentId: targetId }],
        group: ['Group', { groupId: targetId }],
    };
    return byType[type] ?? byTarget[NOTIFICATION_TARGETS[type]];
}
