import { isRollCallOpen } from '@turnout/rules/seats.js';
import { ActivityToolFrame } from '../../components/participation/ActivityToolFrame';
import { RollCallList } from '../../components/participation/RollCallList';
import { OBSTACLES } from '../../constants/participation';

function obstacle(activity) {
    if (!activity.hosting) return OBSTACLES.hostsOnly;
    return isRollCallOpen(activity, new Date()) ? null : OBSTACLES.noRollCall;
}

export function RollCallScreen({ route }) {
    return (
        <ActivityToolFrame
            activityId={route.params.activityId}
            title="Roll call"
            obstacle={obstacle}
        >
            {(activity) => <RollCallList activity={activity} />}
        </ActivityToolFrame>
    );
}
