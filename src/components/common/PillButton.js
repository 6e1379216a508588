import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, spacing, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
    filled: { fill: 'primary', ink: 'onPrimary' },
    outlined: { edge: 'primary', ink: 'primary' },
    tinted: { fill: 'tint', ink: 'onTint' },
    text: { ink: 'primary' },
    danger: { fill: 'errorTint', ink: 'error' },
    success: { fill: 'successTint', ink: 'success' },
    neutral: { fill: 'field', ink: 'text' },
};

function lookOf(variant, disabled) {
    if (!disabled) return VARIANTS[variant];
    return variant === 'text' ? { ink: 'quiet' } : { fill: 'skeleton', ink: 'quiet' };
}

/**
 * The app's button. It hugs its label in a row and stretches in a column.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.spokenLabel] Tells apart buttons with one label, as in a list.
 * @param {keyof VARIANTS} [props.variant]
 * @param {boolean} [props.small] For cards and rows; the target stays 44 points.
 * @param {boolean} [props.wide] The tall, full-width main action of a screen.
 * @param {boolean} [props.grow] Shares a row equally with its neighbours.
 * @param {boolean} [props.loading] Shows a spinner and ignores presses.
 */
export function PillButton({
    label,
    spokenLabel,
    variant = 'filled',
    icon,
    small = false,
    wide = false,
    grow = false,
    loading = false,
    disabled = false,
    style,
    ...rest
}) {
    const { colors } = useAppTheme();
    const { fill, edge, ink } = lookOf(variant, disabled);
    const paint = {
        backgroundColor: colors[fill],
        borderColor: colors[edge ?? fill] ?? 'transparent',
    };
    return (
        <Tappable
            label={spokenLabel ?? label}
            aria-busy={loading}
            disabled={disabled || loading}
            style={[styles.target, wide && styles.stretch, grow && styles.grow, style]}
            {...rest}
        >
            <View style={[styles.pill, small && styles.small, wide && styles.wide, paint]}>
                {loading && <ActivityIndicator aria-hidden size="small" color={colors[ink]} />}
                {icon && !loading && <Icon name={icon} size={small ? 16 : 20} tone={ink} />}
                <AppText
                    variant={small ? 'label' : 'strong'}
                    tone={ink}
                    center
                    style={styles.label}
                >
                    {label}
                </AppText>
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    target: {
        minHeight: TOUCH_TARGET,
        maxWidth: '100%',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
    stretch: { alignSelf: 'stretch' },
    grow: { flex: 1 },
    pill: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 20,
        paddingVertical: spacing.xs,
        borderRadius: radius.pill,
        borderWidth: 1.5,
    },
    small: { minHeight: 36, paddingHorizontal: 14 },
    wide: { minHeight: 52 },
    label: { flexShrink: 1 },
});
