import { StyleSheet } from 'react-native';
import { radius, shadow, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const VARIANTS = {
    plain: { ink: 'text' },
    quiet: { ink: 'quiet' },
    filled: { fill: 'primary', ink: 'onPrimary' },
    tinted: { fill: 'tint', ink: 'onTint' },
    raised: { fill: 'card', ink: 'text' },
    onGradient: { ink: 'onGradient' },
    onPhoto: { fill: 'scrim', ink: 'onGradient' },
};

/**
 * A round button that shows only an icon.
 * @param {object} props
 * @param {string} props.label What a screen reader says.
 * @param {keyof VARIANTS} [props.variant]
 * @param {number} [props.count] Shown as a badge when above zero.
 */
export function RoundIconButton({
    icon,
    variant = 'plain',
    count = 0,
    disabled = false,
    style,
    ...rest
}) {
    const { colors } = useAppTheme();
    const { fill, ink } = VARIANTS[variant];
    return (
        <Tappable
            disabled={disabled}
            style={[
                styles.button,
                { backgroundColor: colors[fill] },
                variant === 'raised' && shadow,
                disabled && styles.disabled,
                style,
            ]}
            {...rest}
        >
            <Icon name={icon} size={fill ? 22 : 24} tone={ink} />
            <CountBadge count={count} style={styles.badge} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
    disabled: { opacity: 0.4 },
    badge: { position: 'absolute', top: 0, right: 0 },
});
