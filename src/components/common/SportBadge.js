import { StyleSheet, View } from 'react-native';
import { SPORTS } from '../../constants/sports';
import { radius, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * A sport's icon and name, in its own colour.
 * @param {{ sport: string, otherLabel?: string }} props `otherLabel` names an "other" sport.
 */
export function SportBadge({ sport, otherLabel }) {
    const { label, icon, color } = SPORTS[sport];
    return (
        <View style={[styles.badge, { backgroundColor: color }]}>
            <Icon name={icon} size={14} tone="onGradient" />
            <AppText variant="tag" tone="onGradient" numberOfLines={1} style={styles.label}>
                {(sport === 'other' && otherLabel) || label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        maxWidth: 128,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingLeft: spacing.sm,
        paddingRight: 10,
        paddingVertical: spacing.xs,
        borderRadius: radius.pill,
    },
    label: { flexShrink: 1 },
});
