import { useActivity } from '../../hooks/activities/useActivity';
import { formatDayAndClock } from '../../utils/times';
import { LinkSharing } from './LinkSharing';

function exposureOf({ visibility, needsApproval }) {
    if (visibility !== 'public') {
        return 'The link shows no details on the web. It opens in Turnout only for people who can already see this activity.';
    }
    return needsApproval
        ? 'Anyone with the link sees the title, time, area and seats left. They get the meeting point only once they are approved.'
        : 'Anyone with the link sees the title, time, place and seats left, but not who is going.';
}

const describe = (activity) => ({
    name: activity.title,
    detail: formatDayAndClock(activity.startAt),
    exposure: exposureOf(activity),
});

export function ActivityLink({ activityId }) {
    const activity = useActivity(activityId);
    return <LinkSharing target={{ activityId }} subject={activity} describe={describe} />;
}
