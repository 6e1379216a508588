import { StyleSheet, View } from 'react-native';
import { describeGoing, describeSeatsLeft, isNearlyFull } from '../../utils/activityFacts';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';

/** Who is going and how many, with a warning when few seats remain. */
export function GoingSummary({ activity }) {
    const { goingPreview } = activity;
    return (
        <View style={styles.summary}>
            {goingPreview.length > 0 && <AvatarStack people={goingPreview} />}
            <View>
                <AppText variant="label">{describeGoing(activity)}</AppText>
                {isNearlyFull(activity) && (
                    <AppText variant="tag" tone="warning">
                        {describeSeatsLeft(activity)}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
