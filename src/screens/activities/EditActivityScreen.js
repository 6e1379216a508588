import { EditActivityForm } from '../../components/activityForm/EditActivityForm';
import { QueryPlaceholder } from '../../components/common/QueryPlaceholder';
import { Screen } from '../../components/common/Screen';
import { useActivity } from '../../hooks/activities/useActivity';

export function EditActivityScreen({ route }) {
    const query = useActivity(route.params.activityId);
    if (query.data) return <EditActivityForm key={query.data.id} activity={query.data} />;
    return (
        <Screen scroll title="Edit activity">
            <QueryPlaceholder query={query} />
        </Screen>
    );
}
