import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** The bar that holds the main action at the foot of a screen or a sheet. */
export function PinnedFooter({ children }) {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.footer, { backgroundColor: colors.card, borderColor: colors.border }]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: {
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderTopWidth: StyleSheet.hairlineWidth,
    },
});
