export const TARGETS = {
    user: {
        label: 'Person',
        effect: 'Action suspends them, cancels their activities and takes them out of their groups.',
    },
    activity: {
        label: 'Activity',
        author: 'host',
        effect: 'Action takes it down for good, with any dates that repeat it. People going are told.',
    },
    comment: { label: 'Comment', author: 'author', effect: 'Action hides it for good.' },
    group: {
        label: 'Group',
        author: 'owner',
        effect: 'Action removes it for good, and cancels its members-only activities.',
    },
};

export const REASONS = { spam: 'Spam', harassment: 'Harassment', unsafe: 'Unsafe', other: 'Other' };

export const nameOf = ({ displayName, handle }) =>
    `${displayName} (${handle ? `@${handle}` : 'deleted account'})`;

const utc = new Intl.DateTimeFormat('en-GB', {
    dateStyle: 'medium',
    timeStyle: 'short',
    timeZone: 'UTC',
});

export const timeOf = (instant) => `${utc.format(new Date(instant))} UTC`;
