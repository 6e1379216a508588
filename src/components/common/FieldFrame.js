import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useFaultyField } from '../../hooks/useScrollToError';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * Puts a label above a field, and its error or else its hint right below.
 * @param {object} props
 * @param {string} [props.aside] Shown opposite the label, such as a counter.
 * @param {string} [props.asideTone] A theme colour by name.
 */
export function FieldFrame({ label, aside, asideTone = 'quiet', hint, error, style, children }) {
    const view = useFaultyField(Boolean(error));
    return (
        <View ref={view} collapsable={false} style={[styles.frame, style]}>
            <View style={styles.line}>
                <AppText variant="label" style={styles.fill}>
                    {label}
                </AppText>
                {aside ? (
                    <AppText variant={asideTone === 'quiet' ? 'caption' : 'label'} tone={asideTone}>
                        {aside}
                    </AppText>
                ) : null}
            </View>
            {children}
            {error ? (
                <View role="alert" aria-live="polite" style={styles.line}>
                    <Icon name="alert-circle" size={16} tone="error" />
                    <AppText variant="small" tone="error" style={styles.fill}>
                        {error}
                    </AppText>
                </View>
            ) : null}
            {hint && !error ? (
                <AppText variant="caption" tone="quiet">
                    {hint}
                </AppText>
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { gap: 6 },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    fill: { flex: 1 },
});
