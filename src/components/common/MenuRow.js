import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { RowLabel } from './RowLabel';
import { Tappable } from './Tappable';

/**
 * A row of a settings list or a menu. Other props go to Tappable.
 * @param {object} props
 * @param {string} [props.hint] A quiet second line.
 * @param {string} [props.value] The current setting, shown at the end.
 * @param {number} [props.count] How many things wait behind the row.
 * @param {React.ReactNode} [props.right] Replaces the chevron; null leaves the end empty.
 */
export function MenuRow({
    icon,
    label,
    hint,
    value,
    count,
    danger = false,
    disabled = false,
    right = <Icon name="chevron-forward" size={18} tone="quiet" />,
    ...rest
}) {
    return (
        <Tappable disabled={disabled} style={[styles.row, disabled && styles.disabled]} {...rest}>
            <RowLabel icon={icon} label={label} hint={hint} danger={danger} />
            {value ? (
                <AppText variant="small" tone="quiet" numberOfLines={1} style={styles.value}>
                    {value}
                </AppText>
            ) : null}
            <CountBadge count={count} />
            {right}
        </Tappable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
    },
    disabled: { opacity: 0.5 },
    value: { maxWidth: '40%' },
});
