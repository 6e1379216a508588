import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { RowLabel } from './RowLabel';

/**
 * A setting that is on or off. Pressing its label flips it too.
 * @param {{ label: string, hint?: string, icon?: string, value: boolean, onChange: Function }} props
 */
export function SwitchRow({ icon, label, hint, value, onChange, disabled = false, style }) {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.row, style]}>
            <Pressable
                accessible={false}
                tabIndex={-1}
                disabled={disabled}
                onPress={() => onChange(!value)}
                style={styles.label}
            >
                <RowLabel icon={icon} label={label} hint={hint} />
            </Pressable>
            <View>
                <Switch
                    accessibilityLabel={label}
                    value={value}
                    onValueChange={onChange}
                    disabled={disabled}
                    trackColor={{ false: colors.track, true: colors.brand }}
                    thumbColor={colors.onGradient}
                    {...Platform.select({ web: { activeThumbColor: colors.onGradient } })}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
    },
    label: { flex: 1, minHeight: 52, flexDirection: 'row', paddingVertical: spacing.sm },
});
