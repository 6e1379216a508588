import { GROUP_ROLES } from '../../constants/groups';
import { useMemberActions } from '../../hooks/groups/useMemberActions';
import { ManagedPersonRow } from '../common/ManagedPersonRow';

export function MemberRow({ group, member }) {
    return (
        <ManagedPersonRow
            person={member}
            note={member.role !== 'member' && GROUP_ROLES[member.role].label}
            actions={useMemberActions(group, member)}
        />
    );
}
