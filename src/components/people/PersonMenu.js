import { useNavigation } from '@react-navigation/native';
import { useBlock } from '../../hooks/people/useBlocking';
import { useFriendship } from '../../hooks/people/useFriendship';
import { useHide } from '../../hooks/people/useHide';
import { ActionSheet } from '../common/ActionSheet';

export function PersonMenu({ profile, visible, onClose }) {
    const navigation = useNavigation();
    const friendship = useFriendship(profile);
    const block = useBlock(profile);
    const hide = useHide();
    const { id, displayName } = profile;

    const actions = [
        profile.friendStatus === 'friends' && {
            icon: 'person-remove-outline',
            label: 'Unfriend',
            onPress: () => friendship.take('unfriend'),
        },
        !profile.hidden && {
            icon: 'eye-off-outline',
            label: 'Hide',
            hint: 'Stop seeing their activities and comments',
            onPress: () => hide('user', id),
        },
        {
            icon: 'flag-outline',
            label: 'Report',
            onPress: () =>
                navigation.navigate('Report', {
                    targetType: 'user',
                    targetId: id,
                    name: displayName,
                }),
        },
        {
            icon: 'ban-outline',
            label: 'Block',
            danger: true,
            onPress: () => block.ask(() => navigation.goBack()),
        },
    ];
    return (
        <ActionSheet visible={visible} onClose={onClose} title={displayName} actions={actions} />
    );
}
