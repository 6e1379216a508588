import { GroupForm } from '../../components/groups/GroupForm';
import { useIdempotencyKey } from '../../hooks/useIdempotencyKey';
import { createGroup } from '../../services/groups';

const BLANK = { name: '', description: '', type: 'open', area: null };

export function CreateGroupScreen({ navigation }) {
    return (
        <GroupForm
            title="Create group"
            submitLabel="Create group"
            defaultValues={BLANK}
            save={useIdempotencyKey(createGroup)}
            onSaved={({ id }) => navigation.replace('Group', { groupId: id })}
        />
    );
}
