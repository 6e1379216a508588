/** Every type of notification, under the switch that turns it on and off. */
export const SETTING_SECTIONS = [
    {
        title: 'Your plans',
        icon: 'calendar-outline',
        switches: [
            {
                label: 'Changes and cancellations',
                types: ['activity_changed', 'activity_cancelled'],
            },
            {
                label: 'Your seat',
                hint: 'When you get in, lose your seat or become a co-host',
                types: [
                    'join_approved',
                    'join_declined',
                    'waitlist_promoted',
                    'participant_removed',
                    'seat_lost',
                    'cohost_added',
                ],
            },
            { label: 'Announcements', types: ['announcement'] },
            { label: 'Invitations', types: ['invitation'] },
        ],
    },
    {
        title: 'Hosting',
        icon: 'star-outline',
        switches: [
            { label: 'People joining', types: ['join'] },
            { label: 'Requests to join', types: ['join_request'] },
            {
                label: 'Seats to fill',
                hint: 'When someone leaves a full activity',
                types: ['seat_opened'],
            },
            { label: 'Series running out', types: ['series_ending'] },
        ],
    },
    {
        title: 'Comments and cheers',
        icon: 'chatbubble-outline',
        switches: [
            { label: 'Comments', types: ['comment'] },
            { label: 'Mentions', types: ['mention'] },
            { label: 'Cheers', types: ['cheer'] },
        ],
    },
    {
        title: 'Friends',
        icon: 'person-add-outline',
        switches: [
            { label: 'Friend requests', types: ['friend_request'] },
            { label: 'Accepted friend requests', types: ['friend_accepted'] },
            {
                label: "Friends' activities",
                hint: 'New ones nearby, in your sports',
                types: ['friend_activity'],
            },
        ],
    },
    {
        title: 'Groups',
        icon: 'people-outline',
        switches: [
            { label: 'New group activities', types: ['group_activity'] },
            {
                label: 'Membership requests',
                hint: 'In groups that you moderate',
                types: ['group_request'],
            },
            {
                label: 'Your membership',
                hint: 'When you are let in, or made a moderator or the owner',
                types: ['group_approved', 'moderator_added', 'group_transferred'],
            },
        ],
    },
];
