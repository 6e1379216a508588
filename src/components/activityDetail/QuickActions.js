import { useNavigation } from '@react-navigation/native';
import { phaseOf } from '@turnout/rules/activities.js';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { PillButton } from '../common/PillButton';

/** What people do most after joining. The rest is in the menu. */
export function QuickActions({ activity }) {
    const navigation = useNavigation();
    const open = (screen) => () => navigation.navigate(screen, { activityId: activity.id });
    if (activity.approximate) return null;

    const pill = { small: true, variant: 'neutral', style: styles.action };
    return (
        <View style={styles.actions}>
            <PillButton
                {...pill}
                icon="chatbubble-outline"
                label="Comment"
                onPress={open('Comments')}
            />
            {activity.myRole && phaseOf(activity, new Date()) === 'upcoming' && (
                <PillButton
                    {...pill}
                    icon="link-outline"
                    label="Share link"
                    onPress={open('ShareLink')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: spacing.sm,
        marginVertical: -spacing.xs,
    },
    action: { flexGrow: 1 },
});
