import { useNavigation } from '@react-navigation/native';
import { phaseOf } from '@turnout/rules/activities.js';
import { isRollCallOpen } from '@turnout/rules/seats.js';
import { plural } from '../../utils/words';
import { InlineNotice } from '../common/InlineNotice';

/** What the viewer should know before they act. Needs the whole activity, not a list's copy. */
export function ParticipationNotices({ activity }) {
    const navigation = useNavigation();
    const { id: activityId, hosting, overlappingPlan } = activity;
    const now = new Date();
    const phase = phaseOf(activity, now);
    const link = (label, screen, params) => ({
        label,
        onPress: () => navigation.push(screen, { activityId, ...params }),
    });

    const notices = [
        activity.blockedPersonGoing &&
            phase !== 'completed' && {
                tone: 'warning',
                message: 'Someone you blocked is going.',
            },
        overlappingPlan &&
            phase === 'upcoming' && {
                tone: 'warning',
                icon: 'calendar-outline',
                message: `This overlaps “${overlappingPlan.title}” in your plans.`,
                action: link('View', 'Activity', { activityId: overlappingPlan.id }),
            },
        hosting?.requestCount > 0 &&
            phase === 'upcoming' && {
                icon: 'hand-right-outline',
                message: `${plural(hosting.requestCount, 'person wants', 'people want')} to join.`,
                action: link('Review', 'Participants', { tab: 'requested' }),
            },
        hosting &&
            isRollCallOpen(activity, now) &&
            phase !== 'completed' && {
                icon: 'checkbox-outline',
                message: `${hosting.presentCount} of ${activity.goingCount} here.`,
                action: link('Take roll call', 'RollCall'),
            },
        activity.myAttendance === false && {
            tone: 'neutral',
            message: 'You were marked as a no-show. Only you and the hosts can see this.',
        },
    ];
    return notices
        .filter(Boolean)
        .map((notice) => <InlineNotice key={notice.message} {...notice} />);
}
