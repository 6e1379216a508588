import { Screen } from '../../components/common/Screen';
import { GroupView } from '../../components/groups/GroupView';
import { HeirRow } from '../../components/groups/HeirRow';
import { MemberList } from '../../components/groups/MemberList';
import { useGroup } from '../../hooks/groups/useGroup';

export function TransferGroupScreen({ route }) {
    return (
        <Screen title="Choose a new owner">
            <GroupView audience="moderators" skeleton="row" query={useGroup(route.params.groupId)}>
                {(group) => <MemberList group={group} Row={HeirRow} />}
            </GroupView>
        </Screen>
    );
}
