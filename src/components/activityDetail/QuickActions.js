import { useNavigation } from '@react-navigation/native';
import { phaseOf } from '@turnout/rules/activities.js';
import { useAddToCalendar } from '../../hooks/calendar/useAddToCalendar';
import { CheersBar } from '../cheers/CheersBar';
import { PillButton } from '../common/PillButton';

/** What people do most after joining. The rest is in the menu. */
export function QuickActions({ activity }) {
    const navigation = useNavigation();
    const open = (screen) => () => navigation.navigate(screen, { activityId: activity.id });
    const addToCalendar = useAddToCalendar();
    const next = activity.myRole
        ? { icon: 'link-outline', label: 'Share link', onPress: open('ShareLink') }
        : activity.myStatus === 'going' && {
              icon: 'calendar-outline',
              label: 'Calendar',
              spokenLabel: 'Add to calendar',
              onPress: () => addToCalendar(activity),
          };
    return (
        <CheersBar activityId={activity.id}>
            <PillButton
                small
                variant="tinted"
                icon="chatbubble-outline"
                label="Comment"
                onPress={open('Comments')}
            />
            {next && phaseOf(activity, new Date()) === 'upcoming' && (
                <PillButton small variant="tinted" {...next} />
            )}
        </CheersBar>
    );
}
