import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PillButton } from './PillButton';

/**
 * The empty state: a large faded icon, a title, one sentence and one action.
 * @param {{ icon: string, title: string, message?: string, action?: object }} props `action` is PillButton props.
 */
export function EmptyNotice({ icon, title, message, action }) {
    const { colors } = useAppTheme();
    return (
        <View style={styles.notice}>
            <View style={[styles.halo, { backgroundColor: colors.tint }]}>
                <Icon name={icon} size={48} tone="brand" />
            </View>
            <AppText role="heading" aria-level={2} variant="heading" center>
                {title}
            </AppText>
            {message ? (
                <AppText variant="small" tone="quiet" center style={styles.message}>
                    {message}
                </AppText>
            ) : null}
            {action && <PillButton style={styles.action} {...action} />}
        </View>
    );
}

const styles = StyleSheet.create({
    notice: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: spacing.xl,
    },
    halo: {
        width: 96,
        height: 96,
        alignItems: 'center',
        justifyContent: 'center',
        marginBottom: spacing.sm,
        borderRadius: radius.pill,
        opacity: 0.75,
    },
    message: { maxWidth: 280 },
    action: { marginTop: spacing.md },
});
