import { StyleSheet, View } from 'react-native';
import { PACE_LEVELS } from '../../constants/paceLevels';
import { spacing } from '../../constants/theme';
import { useOpenPlace } from '../../hooks/activities/useOpenPlace';
import {
    describeDistance,
    describeGoing,
    describeSeatsLeft,
    isNearlyFull,
} from '../../utils/activityFacts';
import { formatClock, formatDay, formatMinutes } from '../../utils/times';
import { FactTile } from './FactTile';

export function FactGrid({ activity }) {
    const openPlace = useOpenPlace(activity);
    const { startAt, durationMin, approximate } = activity;
    const pace = PACE_LEVELS[activity.paceLevel];
    return (
        <View style={styles.grid}>
            <FactTile
                icon="calendar-outline"
                name="When"
                value={formatDay(startAt)}
                detail={`${formatClock(startAt)} · ${formatMinutes(durationMin)}`}
            />
            <FactTile
                icon="location-outline"
                name="Where"
                value={approximate ? 'Approximate area' : activity.placeLabel}
                detail={describeDistance(activity)}
                onPress={approximate ? undefined : openPlace}
            />
            <FactTile icon={pace.icon} name="Pace" value={pace.label} detail={activity.paceText} />
            <FactTile
                icon="people-outline"
                name="People"
                value={describeGoing(activity)}
                detail={describeSeatsLeft(activity)}
                detailTone={isNearlyFull(activity) ? 'warning' : 'quiet'}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
