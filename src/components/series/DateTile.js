import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatDay, formatDayParts } from '../../utils/times';
import { AppText } from '../common/AppText';
import { Tappable } from '../common/Tappable';

const LOOKS = {
    current: { fill: 'primary', ink: 'onPrimary' },
    cancelled: { fill: 'field', ink: 'quiet' },
    other: { fill: 'tint', ink: 'onTint' },
};

/** One date of a series, as a leaf from a calendar. */
export function DateTile({ date, current = false, cancelled = false, onPress }) {
    const { colors } = useAppTheme();
    const { fill, ink } = current ? LOOKS.current : LOOKS[cancelled ? 'cancelled' : 'other'];
    const { weekday, day, month } = formatDayParts(date);
    const Tile = onPress ? Tappable : View;
    return (
        <Tile
            accessible
            role={onPress ? 'button' : 'img'}
            aria-label={`${formatDay(date)}${cancelled ? ', cancelled' : ''}`}
            onPress={onPress}
            style={[styles.tile, { backgroundColor: colors[fill] }]}
        >
            <AppText variant="tag" tone={ink}>
                {weekday}
            </AppText>
            <AppText variant="title" tone={ink} style={cancelled && styles.struck}>
                {day}
            </AppText>
            <AppText variant="caption" tone={ink}>
                {month}
            </AppText>
        </Tile>
    );
}

const styles = StyleSheet.create({
    tile: { minWidth: 54, alignItems: 'center', padding: spacing.sm, borderRadius: radius.card },
    struck: { textDecorationLine: 'line-through' },
});
