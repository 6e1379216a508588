import { useNavigation } from '@react-navigation/native';
import { useHide } from '../../hooks/people/useHide';
import { useMe } from '../../hooks/useMe';
import { ActionSheet } from '../common/ActionSheet';

export function ActivityMenu({ activity, visible, onClose }) {
    const navigation = useNavigation();
    const hide = useHide();
    const isOwn = useMe().id === activity.hostId;
    const { id: activityId, title } = activity;

    async function hideAndLeave() {
        if (await hide('activity', activityId)) navigation.goBack();
    }

    const actions = [
        !isOwn && { icon: 'eye-off-outline', label: 'Hide', onPress: hideAndLeave },
        !isOwn && {
            icon: 'flag-outline',
            label: 'Report',
            danger: true,
            onPress: () =>
                navigation.navigate('Report', {
                    targetType: 'activity',
                    targetId: activityId,
                    name: title,
                }),
        },
    ];
    return <ActionSheet visible={visible} onClose={onClose} actions={actions} />;
}
