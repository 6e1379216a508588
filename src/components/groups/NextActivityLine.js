import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../constants/sports';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatDayAndClock } from '../../utils/times';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

/** What a group does next. */
export function NextActivityLine({ activity: { sport, title, startAt } }) {
    const { colors } = useAppTheme();
    const { icon, color } = SPORTS[sport];
    return (
        <View style={[styles.line, { backgroundColor: colors.field }]}>
            <View style={[styles.sport, { backgroundColor: color }]}>
                <Icon name={icon} size={18} tone="onGradient" />
            </View>
            <View style={styles.words}>
                <AppText variant="label" numberOfLines={1}>
                    Next: {title}
                </AppText>
                <AppText variant="caption" tone="quiet">
                    {formatDayAndClock(startAt)}
                </AppText>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.sm,
        borderRadius: radius.field,
    },
    sport: { padding: 7, borderRadius: radius.pill },
    words: { flex: 1 },
});
