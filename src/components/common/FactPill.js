import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { TONES } from '../../constants/tones';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * One fact in a small pill: grey with a pink icon, or coloured by `tone`.
 * @param {{ label: string, icon?: string, tone?: keyof TONES }} props
 */
export function FactPill({ icon, label, tone = 'neutral', style }) {
    const { colors } = useAppTheme();
    const { fill, ink, accent = ink } = TONES[tone];
    return (
        <View style={[styles.pill, { backgroundColor: colors[fill] }, style]}>
            {icon && <Icon name={icon} size={14} tone={accent} />}
            <AppText variant="tag" tone={ink} numberOfLines={1} style={styles.label}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        maxWidth: '100%',
        alignSelf: 'flex-start',
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: 9,
        paddingVertical: 5,
        borderRadius: radius.pill,
    },
    label: { flexShrink: 1 },
});
