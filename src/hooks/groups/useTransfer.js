import { transferGroup } from '../../services/groups';
import { useGroupWrite } from './useGroupWrite';

export function useTransfer(group, { id, displayName }, onSuccess) {
    return useGroupWrite({
        question: {
            title: `Make ${displayName} the owner?`,
            message: "You'll stay on as a moderator. Only they can hand the group back.",
            confirmLabel: 'Transfer',
            danger: true,
        },
        mutationFn: () => transferGroup(group.id, id),
        done: () => `${displayName} now owns the group`,
        onSuccess,
    });
}
