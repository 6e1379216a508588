import { Screen } from '../../components/common/Screen';
import { GroupForm } from '../../components/groups/GroupForm';
import { GroupView } from '../../components/groups/GroupView';
import { useGroup } from '../../hooks/groups/useGroup';
import { editGroup } from '../../services/groups';

export function EditGroupScreen({ navigation, route }) {
    const query = useGroup(route.params.groupId);
    if (!query.data) {
        return (
            <Screen title="Edit group">
                <GroupView query={query} />
            </Screen>
        );
    }

    const { id, name, description, type, lat, lng } = query.data;
    return (
        <GroupForm
            title="Edit group"
            submitLabel="Save"
            defaultValues={{ name, description, type, area: { lat, lng } }}
            save={(fields, changes) => editGroup(id, changes)}
            onSaved={() => navigation.goBack()}
        />
    );
}
