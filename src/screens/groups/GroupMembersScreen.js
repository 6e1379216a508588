import { Screen } from '../../components/common/Screen';
import { GroupView } from '../../components/groups/GroupView';
import { MemberList } from '../../components/groups/MemberList';
import { MemberRow } from '../../components/groups/MemberRow';
import { useGroup } from '../../hooks/groups/useGroup';

export function GroupMembersScreen({ route }) {
    return (
        <Screen title="Members">
            <GroupView audience="members" skeleton="row" query={useGroup(route.params.groupId)}>
                {(group) => <MemberList group={group} Row={MemberRow} />}
            </GroupView>
        </Screen>
    );
}
