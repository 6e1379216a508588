import { useNavigation } from '@react-navigation/native';
import { useMembership } from '../../hooks/groups/useMembership';
import { useConfirm } from '../../hooks/useConfirm';
import { ActionSheet } from '../common/ActionSheet';

export function GroupMenu({ group, visible, onClose }) {
    const navigation = useNavigation();
    const confirm = useConfirm();
    const { leave } = useMembership(group);
    const { id, name, myRole } = group;

    async function explainOwnership() {
        const agreed = await confirm({
            title: 'You own this group',
            message: 'Transfer ownership to a member before you leave, or delete the group.',
            confirmLabel: 'Open settings',
        });
        if (agreed) navigation.navigate('GroupSettings', { groupId: id });
    }

    const actions = [
        myRole !== 'owner' && {
            icon: 'flag-outline',
            label: 'Report group',
            onPress: () =>
                navigation.navigate('Report', { targetType: 'group', targetId: id, name }),
        },
        myRole && {
            icon: 'exit-outline',
            label: 'Leave group',
            danger: true,
            onPress: () => (myRole === 'owner' ? explainOwnership() : leave.run()),
        },
    ];
    return <ActionSheet visible={visible} onClose={onClose} title={name} actions={actions} />;
}
