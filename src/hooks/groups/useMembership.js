import { joinGroup, leaveGroup } from '../../services/groups';
import { useGroupWrite } from './useGroupWrite';

const WITHDRAWAL = {
    title: 'Withdraw your request?',
    confirmLabel: 'Withdraw',
    cancelLabel: 'Keep waiting',
};

function leavingQuestion({ name, type, hostsUpcoming }) {
    const consequences = [
        "You'll lose your place in its group-only activities.",
        hostsUpcoming &&
            'Those that you host will be cancelled, and your public ones will go on without the group.',
        type === 'moderated' && "To come back, you'll have to ask.",
    ];
    return {
        title: `Leave ${name}?`,
        message: consequences.filter(Boolean).join(' '),
        confirmLabel: 'Leave',
        danger: true,
    };
}

/** The person's own ways into and out of a group. */
export function useMembership(group) {
    return {
        join: useGroupWrite({
            mutationFn: () => joinGroup(group.id),
            done: ({ myRole }) => (myRole ? `You joined ${group.name}` : 'Request sent'),
        }),
        withdraw: useGroupWrite({
            question: WITHDRAWAL,
            mutationFn: () => leaveGroup(group.id),
            done: () => 'Request withdrawn',
        }),
        leave: useGroupWrite({
            question: leavingQuestion(group),
            mutationFn: () => leaveGroup(group.id),
            done: () => `You left ${group.name}`,
        }),
    };
}
