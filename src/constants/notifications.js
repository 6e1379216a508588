/** How each type reads. `unnamed` is for a notification that has no actor to name. */
export const NOTIFICATION_WORDING = {
    friend_request: { icon: 'person-add', text: '{actor} sent you a friend request' },
    friend_accepted: { icon: 'people', text: '{actor} accepted your friend request' },
    friend_activity: { icon: 'calendar', text: '{actor} posted {activity}' },
    invitation: { icon: 'mail', text: '{actor} invited you to {activity}' },
    join: { icon: 'checkmark', text: '{actor} joined {activity}' },
    join_request: { icon: 'hand-left', text: '{actor} asked to join {activity}' },
    join_approved: {
        icon: 'checkmark',
        text: '{actor} approved your request to join {activity}',
        unnamed: 'Your request to join {activity} was approved',
    },
    join_declined: { icon: 'close', text: 'Your request to join {activity} was declined' },
    waitlist_promoted: { icon: 'ticket', text: "You're in! A seat came free in {activity}" },
    seat_opened: {
        icon: 'swap-horizontal',
        text: 'A seat opened in {activity}. Find a substitute.',
    },
    seat_lost: { icon: 'eye-off', text: '{activity} is no longer available to you' },
    participant_removed: {
        icon: 'person-remove',
        text: '{actor} removed you from {activity}',
        unnamed: 'You were removed from {activity}',
    },
    cohost_added: { icon: 'star', text: '{actor} made you a co-host of {activity}' },
    activity_changed: {
        icon: 'create',
        text: '{actor} changed the time or place of {activity}',
        unnamed: '{activity} has a new time or place',
    },
    activity_cancelled: {
        icon: 'close',
        text: '{actor} cancelled {activity}',
        unnamed: '{activity} was cancelled',
    },
    series_ending: {
        icon: 'repeat',
        text: '{activity} is running out of dates. Extend it to keep going.',
    },
    comment: { icon: 'chatbubble', text: '{actor} commented on {activity}' },
    mention: { icon: 'at', text: '{actor} mentioned you in {activity}' },
    announcement: { icon: 'megaphone', text: '{actor} posted an announcement in {activity}' },
    cheer: { icon: 'heart', text: '{actor} cheered you on for {activity}' },
    group_activity: { icon: 'calendar', text: '{actor} posted {activity} in {group}' },
    group_request: { icon: 'hand-left', text: '{actor} asked to join {group}' },
    group_approved: {
        icon: 'people',
        text: '{actor} approved your request to join {group}',
        unnamed: 'Your request to join {group} was approved',
    },
    moderator_added: {
        icon: 'shield-half',
        text: '{actor} made you a moderator of {group}',
        unnamed: 'You are now a moderator of {group}',
    },
    group_transferred: {
        icon: 'key',
        text: '{actor} made you the owner of {group}',
        unnamed: 'You are now the owner of {group}',
    },
};

/** For a type that the server gained after this version of the app. */
export const UNKNOWN_WORDING = {
    icon: 'notifications',
    text: 'Update Turnout to read this notification',
};

/** By what the notification's target was. */
export const GONE_MESSAGES = {
    activity: 'This activity is no longer available',
    comment: 'This comment was removed',
    group: 'This group no longer exists',
};
