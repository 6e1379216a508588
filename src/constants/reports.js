export const REPORT_REASONS = {
    spam: { label: 'Spam', icon: 'megaphone-outline', hint: 'Adverts, scams or fakes' },
    harassment: {
        label: 'Harassment',
        icon: 'sad-outline',
        hint: 'Bullying, hate or unwanted attention',
    },
    unsafe: { label: 'Unsafe', icon: 'warning-outline', hint: 'Someone could get hurt' },
    other: { label: 'Something else', icon: 'ellipsis-horizontal', hint: 'Tell us below' },
};

/** `hiding` says what Hide does, for a target that can be hidden. */
export const REPORT_TARGETS = {
    user: { noun: 'person', hiding: 'Stop seeing their activities and comments' },
    activity: { noun: 'activity', hiding: 'Take it off your Feed and Map' },
    comment: { noun: 'comment', hiding: 'Stop seeing it in the thread' },
    group: { noun: 'group' },
};
