import { useNavigation } from '@react-navigation/native';
import { GROUP_ROLES } from '../../constants/groups';
import { useGroupWrite } from '../../hooks/groups/useGroupWrite';
import { deleteGroup } from '../../services/groups';
import { MenuRow } from '../common/MenuRow';
import { SectionCard } from '../common/SectionCard';

export function OwnerSettings({ group }) {
    const navigation = useNavigation();
    const alone = group.memberCount === 1;
    const deletion = useGroupWrite({
        question: {
            title: `Delete ${group.name}?`,
            message:
                "Its group-only activities will be cancelled, and the people going told. Public ones go on without it. You can't undo this.",
            confirmLabel: 'Delete',
            danger: true,
        },
        mutationFn: () => deleteGroup(group.id),
        done: () => 'Group deleted',
        onSuccess: () => navigation.popTo('Tabs', { screen: 'Groups' }),
    });

    return (
        <SectionCard flush title="Ownership">
            <MenuRow
                icon={GROUP_ROLES.owner.icon}
                label="Transfer ownership"
                hint={alone ? 'Nobody else has joined yet' : 'Hand the group to a member'}
                disabled={alone}
                onPress={() => navigation.navigate('TransferGroup', { groupId: group.id })}
            />
            <MenuRow
                danger
                icon="trash-outline"
                label="Delete group"
                right={null}
                disabled={deletion.isPending}
                onPress={() => deletion.run()}
            />
        </SectionCard>
    );
}
