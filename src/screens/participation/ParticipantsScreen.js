import { isOpen } from '@turnout/rules/seats.js';
import { UnderlinedTabs } from '../../components/common/UnderlinedTabs';
import { ActivityToolFrame } from '../../components/participation/ActivityToolFrame';
import { FillSeatsBar } from '../../components/participation/FillSeatsBar';
import { ParticipantList } from '../../components/participation/ParticipantList';
import { OBSTACLES } from '../../constants/participation';

const isManaged = (activity) => activity.hosting !== null && isOpen(activity, new Date());

function tabsOf(activity) {
    const managed = isManaged(activity);
    return [
        { value: 'going', label: 'Going', count: activity.goingCount },
        managed &&
            activity.capacity !== null && {
                value: 'waiting',
                label: 'Waiting',
                count: activity.waitingCount,
            },
        managed &&
            activity.needsApproval && {
                value: 'requested',
                label: 'Requests',
                count: activity.hosting.requestCount,
            },
    ].filter(Boolean);
}

export function ParticipantsScreen({ navigation, route }) {
    const { activityId, tab } = route.params;
    const openTab = (activity) =>
        tabsOf(activity).some(({ value }) => value === tab) ? tab : 'going';
    return (
        <ActivityToolFrame
            activityId={activityId}
            title="Participants"
            obstacle={({ approximate }) => approximate && OBSTACLES.notApproved}
            header={(activity) =>
                tabsOf(activity).length > 1 && (
                    <UnderlinedTabs
                        tabs={tabsOf(activity)}
                        value={openTab(activity)}
                        onChange={(next) => navigation.setParams({ tab: next })}
                    />
                )
            }
            footer={(activity) =>
                isManaged(activity) && (
                    <FillSeatsBar
                        activity={activity}
                        label="Invite"
                        onPress={() => navigation.navigate('Invite', { activityId })}
                    />
                )
            }
        >
            {(activity) => (
                <ParticipantList
                    key={openTab(activity)}
                    activity={activity}
                    status={openTab(activity)}
                />
            )}
        </ActivityToolFrame>
    );
}
