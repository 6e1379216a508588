import { useNavigation } from '@react-navigation/native';
import { EmptyNotice } from '../common/EmptyNotice';
import { Sheet } from '../common/Sheet';
import { ShareTargets } from './ShareTargets';

/** Sharing never widens an audience, so the host of a private activity is offered Edit instead. */
export function ShareToGroupSheet({ activity, visible, onClose }) {
    const navigation = useNavigation();
    const isHost = activity.myRole === 'host';

    function edit() {
        onClose();
        navigation.navigate('EditActivity', { activityId: activity.id });
    }

    return (
        <Sheet flush visible={visible} onClose={onClose} title="Share to group">
            {activity.visibility === 'public' ? (
                <ShareTargets activity={activity} onClose={onClose} />
            ) : (
                <EmptyNotice
                    icon="lock-closed-outline"
                    title="Only public activities can be shared"
                    message={
                        isHost
                            ? 'Let everyone see this one, and then you can share it.'
                            : 'The host chose who can see this one.'
                    }
                    action={isHost && { label: 'Edit activity', onPress: edit }}
                />
            )}
        </Sheet>
    );
}
