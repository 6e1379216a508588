import { StyleSheet, View } from 'react-native';
import { radius, spacing, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const SELECTED = { fill: 'primary', ink: 'onPrimary', accent: 'onPrimary' };
const TINTED = { fill: 'tint', ink: 'onTint', accent: 'onTint' };
const PLAIN = { fill: 'field', ink: 'text', accent: 'brand' };

/**
 * A small pill that holds a choice. Other props go to Tappable.
 * @param {{ label: string, icon?: string, selected?: boolean, tinted?: boolean }} props
 */
export function Chip({ label, spokenLabel, icon, selected = false, tinted = false, ...rest }) {
    const { colors } = useAppTheme();
    const resting = tinted ? TINTED : PLAIN;
    const { fill, ink, accent } = selected ? SELECTED : resting;
    return (
        <Tappable label={spokenLabel ?? label} style={styles.target} {...rest}>
            <View style={[styles.chip, { backgroundColor: colors[fill] }]}>
                {icon && <Icon name={icon} size={16} tone={accent} />}
                <AppText variant="label" tone={ink} numberOfLines={1} style={styles.label}>
                    {label}
                </AppText>
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    target: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: '100%',
        justifyContent: 'center',
        paddingVertical: spacing.xs,
        borderRadius: radius.pill,
    },
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 5,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radius.pill,
    },
    label: { flexShrink: 1 },
});
