import { NewActivityForm } from '../../components/activityForm/NewActivityForm';
import { Screen } from '../../components/common/Screen';
import { useActivityDraft } from '../../hooks/activities/useActivityDraft';

export function CreateActivityScreen({ route }) {
    const groupId = route.params?.groupId;
    const draft = useActivityDraft(groupId);
    if (draft.values === undefined) return <Screen title="Create activity" />;
    return (
        <NewActivityForm key={draft.values ? 'resumed' : 'fresh'} groupId={groupId} draft={draft} />
    );
}
