import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, spacing, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLargeText } from '../../hooks/useLargeText';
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
 * @param {string} props.label Empty leaves only the icon, which then needs a `spokenLabel`.
 * @param {string} [props.spokenLabel] Tells apart buttons with one label, as in a list.
 * @param {keyof VARIANTS} [props.variant]
 * @param {boolean} [props.small] For cards and rows; the target stays 44 points.
 * @param {boolean} [props.wide] The tall, full-width main action of a screen.
 * @param {boolean} [props.grow] Shares a row with its neighbours: equally, unless the text is large.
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
    const largeText = useLargeText();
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
            style={[
                styles.target,
                small && styles.roomy,
                wide && styles.stretch,
                grow && (largeText ? styles.spread : styles.grow),
                style,
            ]}
            {...rest}
        >
            <View style={[styles.pill, small && styles.small, wide && styles.wide, paint]}>
                {loading && <ActivityIndicator aria-hidden size="small" color={colors[ink]} />}
                {icon && !loading && (
                    <Icon name={icon} size={small && label ? 16 : 20} tone={ink} />
                )}
                {label ? (
                    <AppText
                        variant={small ? 'label' : 'strong'}
                        tone={ink}
                        center
                        style={styles.label}
                    >
                        {label}
                    </AppText>
                ) : null}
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
    roomy: { paddingVertical: spacing.xs },
    grow: { flex: 1 },
    spread: { flexGrow: 1, flexShrink: 1 },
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
