import { joinFacts } from './words';

const ROLE_NAMES = { host: 'Host', cohost: 'Co-host' };

/** What a participant does in an activity, such as "Co-host · Leads Tempo". */
export function describePart({ id, role, paceGroupId }, { paceGroups }) {
    const group = paceGroups.find((each) => each.id === paceGroupId);
    const inGroup = group?.leader?.id === id ? `Leads ${group.label}` : group?.label;
    return joinFacts([ROLE_NAMES[role], inGroup]);
}

/** Where the viewer stands: a `label` for a pill and a `message` in full. Undefined if nowhere. */
export function describeMyPlace({ myStatus, waitlistPosition }) {
    return {
        going: {
            label: 'Going',
            message: "You're going.",
            icon: 'checkmark-circle',
            tone: 'success',
        },
        waiting: {
            label: `Waitlist #${waitlistPosition}`,
            message: `You're number ${waitlistPosition} on the waitlist.`,
            icon: 'hourglass-outline',
            tone: 'warning',
        },
        requested: {
            label: 'Requested',
            message: "Request sent. You'll hear when a host answers.",
            icon: 'time-outline',
            tone: 'warning',
        },
        invited: { message: "You're invited.", icon: 'mail-open-outline', tone: 'info' },
        declined: { label: 'Declined', message: 'A host declined your request.', tone: 'neutral' },
        removed: {
            label: 'Removed',
            message: 'A host removed you from this activity.',
            tone: 'neutral',
        },
    }[myStatus];
}
