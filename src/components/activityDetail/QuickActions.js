import { useNavigation } from '@react-navigation/native';
import { phaseOf } from '@turnout/rules/activities.js';
import { CheersBar } from '../cheers/CheersBar';
import { PillButton } from '../common/PillButton';

/** What people do most after joining. The rest is in the menu. */
export function QuickActions({ activity }) {
    const navigation = useNavigation();
    const open = (screen) => () => navigation.navigate(screen, { activityId: activity.id });
    return (
        <CheersBar activityId={activity.id}>
            <PillButton
                small
                variant="tinted"
                icon="chatbubble-outline"
                label="Comment"
                onPress={open('Comments')}
            />
            {activity.myRole && phaseOf(activity, new Date()) === 'upcoming' && (
                <PillButton
                    small
                    variant="tinted"
                    icon="link-outline"
                    label="Share link"
                    onPress={open('ShareLink')}
                />
            )}
        </CheersBar>
    );
}
