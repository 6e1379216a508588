import { mayRemove } from '@turnout/rules/groups.js';
import { GROUP_ROLES } from '../../constants/groups';
import { changeRole, removeMember } from '../../services/groups';
import { useGroupWrite } from './useGroupWrite';
import { useTransfer } from './useTransfer';

/** What the viewer may do to a member, as the rows of a menu. */
export function useMemberActions(group, member) {
    const { id, displayName } = member;
    const moderates = member.role === 'moderator';
    const transfer = useTransfer(group, member);
    const roleChange = useGroupWrite({
        mutationFn: (role) => changeRole(group.id, id, role),
        done: (_, role) => `${displayName} is now a ${GROUP_ROLES[role].label.toLowerCase()}`,
    });
    const removal = useGroupWrite({
        question: {
            title: `Remove ${displayName}?`,
            message:
                "They'll lose their seats in the group's activities, and group-only ones that they host will be cancelled. To come back, they'll have to ask.",
            confirmLabel: 'Remove',
            danger: true,
        },
        mutationFn: () => removeMember(group.id, id),
        done: () => `${displayName} was removed`,
    });
    if (!mayRemove(group, member.role)) return [];

    const ownersActions = [
        {
            icon: GROUP_ROLES.moderator.icon,
            label: moderates ? 'Remove as moderator' : 'Make moderator',
            hint: "Moderators manage members, comments and the group's activities.",
            onPress: () => roleChange.run(moderates ? 'member' : 'moderator'),
        },
        { icon: GROUP_ROLES.owner.icon, label: 'Make owner', onPress: () => transfer.run() },
    ];
    return [
        ...(group.myRole === 'owner' ? ownersActions : []),
        {
            icon: 'person-remove-outline',
            label: 'Remove from group',
            danger: true,
            onPress: () => removal.run(),
        },
    ];
}
