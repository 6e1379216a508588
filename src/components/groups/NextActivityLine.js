import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../constants/sports';
import { spacing } from '../../constants/theme';
import { formatDayAndClock } from '../../utils/times';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** What a group does next, or that nothing is planned. */
export function NextActivityLine({ activity }) {
    return (
        <View style={styles.line}>
            <Icon
                name={activity ? SPORTS[activity.sport].icon : 'calendar-outline'}
                tone={activity ? 'brand' : 'quiet'}
            />
            <View style={styles.words}>
                {activity && (
                    <AppText variant="label" numberOfLines={1}>
                        {activity.title}
                    </AppText>
                )}
                <AppText variant={activity ? 'caption' : 'small'} tone="quiet">
                    {activity ? formatDayAndClock(activity.startAt) : 'No activities to show'}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    words: { flex: 1 },
});
