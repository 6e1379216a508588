import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../constants/sports';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatDayAndClock } from '../../utils/times';
import { MenuRow } from '../common/MenuRow';

/** Names the activity above its thread and leads to it, for someone who came from a notification. */
export function ThreadSubject({ activity, style }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    return (
        <View style={[styles.bar, { borderColor: colors.border }, style]}>
            <MenuRow
                icon={SPORTS[activity.sport].icon}
                label={activity.title}
                hint={formatDayAndClock(activity.startAt)}
                onPress={() =>
                    navigation.navigate('Activity', { activityId: activity.id }, { pop: true })
                }
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { borderBottomWidth: StyleSheet.hairlineWidth },
});
