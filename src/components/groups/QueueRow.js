import { useNavigation } from '@react-navigation/native';
import { MenuRow } from '../common/MenuRow';

/** The way to the Moderation queue, with how much waits in it. */
export function QueueRow({ group }) {
    const navigation = useNavigation();
    return (
        <MenuRow
            icon="file-tray-outline"
            label="Moderation queue"
            count={group.requestCount + group.reportedCount}
            onPress={() => navigation.navigate('ModerationQueue', { groupId: group.id })}
        />
    );
}
