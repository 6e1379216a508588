import { Screen } from '../../components/common/Screen';
import { ActivityLink } from '../../components/links/ActivityLink';
import { GroupLink } from '../../components/links/GroupLink';

export function ShareLinkScreen({ route }) {
    const { activityId, groupId } = route.params;
    return (
        <Screen title="Share link">
            {activityId ? (
                <ActivityLink activityId={activityId} />
            ) : (
                <GroupLink groupId={groupId} />
            )}
        </Screen>
    );
}
