import { useActivity } from '../../hooks/activities/useActivity';
import { EmptyNotice } from '../common/EmptyNotice';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';

/**
 * A Screen about one activity's people. Each function among the props gets the loaded activity.
 * @param {object} props
 * @param {Function} props.obstacle EmptyNotice props where the viewer cannot use the screen now.
 */
export function ActivityToolFrame({ activityId, title, obstacle, header, footer, children }) {
    const query = useActivity(activityId);
    const notice = query.data && obstacle(query.data);
    const usable = query.data && !notice;
    return (
        <Screen
            title={title}
            header={usable && header?.(query.data)}
            footer={usable && footer?.(query.data)}
        >
            <QueryView
                query={query}
                skeleton="row"
                goneTitle="This activity is no longer available"
            >
                {(activity) => (notice ? <EmptyNotice {...notice} /> : children(activity))}
            </QueryView>
        </Screen>
    );
}
