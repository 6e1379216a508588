import { Screen } from '../../components/common/Screen';
import { GroupView } from '../../components/groups/GroupView';
import { ModerationQueue } from '../../components/groups/ModerationQueue';
import { useGroup } from '../../hooks/groups/useGroup';

export function ModerationQueueScreen({ route }) {
    return (
        <Screen title="Moderation queue">
            <GroupView audience="moderators" skeleton="row" query={useGroup(route.params.groupId)}>
                {(group) => <ModerationQueue group={group} />}
            </GroupView>
        </Screen>
    );
}
