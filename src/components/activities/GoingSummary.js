import { isFull } from '@turnout/rules/activities.js';
import { StyleSheet, View } from 'react-native';
import { plural } from '../../utils/words';
import { AppText } from '../common/AppText';
import { AvatarStack } from '../common/AvatarStack';

const FEW_SPOTS = 2;

function scarcityOf(activity) {
    const { status, capacity, goingCount } = activity;
    if (status !== 'scheduled' || capacity === null) return null;
    if (isFull(activity)) return 'Full';
    const spots = capacity - goingCount;
    return spots <= FEW_SPOTS ? `${plural(spots, 'spot')} left` : null;
}

/** Who is going and how many, with a warning when few spots remain. */
export function GoingSummary({ activity }) {
    const { goingPreview, goingCount, capacity } = activity;
    const count = capacity === null ? goingCount : `${goingCount}/${capacity}`;
    const scarcity = scarcityOf(activity);
    return (
        <View style={styles.summary}>
            {goingPreview.length > 0 && <AvatarStack people={goingPreview} />}
            <View>
                <AppText variant="label">{`${count} ${activity.status === 'completed' ? 'went' : 'going'}`}</AppText>
                {scarcity && (
                    <AppText variant="tag" tone="warning">
                        {scarcity}
                    </AppText>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
