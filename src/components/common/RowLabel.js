import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** The round icon, label and hint that a MenuRow or a SwitchRow starts with. */
export function RowLabel({ icon, label, hint, danger = false }) {
    const { colors } = useAppTheme();
    const { fill, ink } = danger ? TONES.error : TONES.info;
    return (
        <View style={styles.row}>
            {icon && (
                <View style={[styles.icon, { backgroundColor: colors[fill] }]}>
                    <Icon name={icon} size={18} tone={ink} />
                </View>
            )}
            <View style={styles.words}>
                <AppText tone={danger ? 'error' : 'text'}>{label}</AppText>
                {hint ? (
                    <AppText variant="small" tone="quiet">
                        {hint}
                    </AppText>
                ) : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    icon: {
        width: 36,
        height: 36,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.pill,
    },
    words: { flex: 1 },
});
