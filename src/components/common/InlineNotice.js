import { StyleSheet, View } from 'react-native';
import { radius, spacing, TOUCH_TARGET } from '../../constants/theme';
import { TONES } from '../../constants/tones';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const ICONS = { success: 'checkmark-circle', warning: 'warning', error: 'alert-circle' };

/**
 * A tinted line with a hint, a warning or an error.
 * @param {{ message: string, tone?: keyof TONES, icon?: string, action?: { label: string, onPress: Function } }} props
 */
export function InlineNotice({ message, tone = 'info', icon, action, style }) {
    const { colors } = useAppTheme();
    const largeText = useLargeText();
    const { fill, ink, accent = ink } = TONES[tone];
    return (
        <View
            role={tone === 'error' ? 'alert' : 'status'}
            aria-live="polite"
            style={[styles.notice, { backgroundColor: colors[fill] }, style]}
        >
            <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} tone={accent} />
            <AppText
                variant="small"
                tone={ink}
                style={[styles.message, largeText && styles.wholeLine]}
            >
                {message}
            </AppText>
            {action && (
                <Tappable
                    onPress={action.onPress}
                    style={[styles.action, !largeText && styles.beside]}
                >
                    <AppText variant="label" tone={ink} center style={styles.link}>
                        {action.label}
                    </AppText>
                </Tappable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'flex-end',
        columnGap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radius.card,
    },
    message: { flex: 1, paddingVertical: spacing.md },
    wholeLine: { minWidth: '80%' },
    action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
    beside: { maxWidth: '40%' },
    link: { textDecorationLine: 'underline' },
});
