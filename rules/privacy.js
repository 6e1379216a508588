/** Long enough for people to see what was cancelled, and for staff to look at open reports. */
export const DAYS_UNTIL_PURGE = 14;

export const EXPORT_FILE_NAME = 'turnout-data.json';

/** What deleting an account does, as the app and the public page both say it. */
export const DELETION_EFFECTS = {
    profile: {
        title: 'You disappear at once',
        detail: 'Your profile, comments, photos and past activities are hidden, and you are signed out everywhere.',
    },
    plans: {
        title: 'Your plans end',
        detail: 'Activities that you host are cancelled, and the people going are told. Your seats go to others.',
    },
    groups: {
        title: 'Your groups pass on',
        detail: 'Each one that you own goes to its longest-standing moderator or member. An empty one is removed.',
    },
    data: {
        title: `Your data is erased after ${DAYS_UNTIL_PURGE} days`,
        detail: 'Nothing can be brought back. Signing in again starts a new account.',
    },
};
