import { isOpen } from '@turnout/rules/seats.js';
import { ActivityToolFrame } from '../../components/participation/ActivityToolFrame';
import { FillSeatsBar } from '../../components/participation/FillSeatsBar';
import { SubstituteList } from '../../components/participation/SubstituteList';
import { OBSTACLES } from '../../constants/participation';

function obstacle(activity) {
    if (!activity.myRole) return OBSTACLES.hostsOnly;
    return isOpen(activity, new Date()) ? null : OBSTACLES.closed;
}

export function SubstitutesScreen({ navigation, route }) {
    const { activityId } = route.params;
    return (
        <ActivityToolFrame
            activityId={activityId}
            title="Find a substitute"
            obstacle={obstacle}
            footer={(activity) => (
                <FillSeatsBar
                    activity={activity}
                    label="Share link"
                    onPress={() => navigation.navigate('ShareLink', { activityId })}
                />
            )}
        >
            {(activity) => <SubstituteList activity={activity} />}
        </ActivityToolFrame>
    );
}
