import { ROLL_CALL_LEAD_MIN } from '@turnout/rules/seats.js';

/** Why a screen about an activity's people cannot be used, as EmptyNotice props. */
export const OBSTACLES = {
    closed: {
        icon: 'time-outline',
        title: 'Sign-up has closed',
        message: 'This activity has started or was cancelled.',
    },
    hostsOnly: {
        icon: 'lock-closed-outline',
        title: 'For hosts only',
        message: 'Ask the host to make you a co-host.',
    },
    notApproved: {
        icon: 'lock-closed-outline',
        title: 'Hidden for now',
        message: 'You can see who is going once a host approves you.',
    },
    notGoing: {
        icon: 'person-add-outline',
        title: 'Join first',
        message: 'Once you are going, you can bring your friends.',
    },
    noRollCall: {
        icon: 'checkbox-outline',
        title: "Roll call isn't open",
        message: `You can tick people off from ${ROLL_CALL_LEAD_MIN} minutes before the start.`,
    },
};
