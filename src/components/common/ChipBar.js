import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** A bar of chips below a screen's header, which scrolls sideways when they overflow. */
export function ChipBar({ style, children }) {
    const { colors } = useAppTheme();
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={[
                styles.bar,
                { backgroundColor: colors.card, borderColor: colors.border },
                style,
            ]}
            contentContainerStyle={styles.chips}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: StyleSheet.hairlineWidth },
    chips: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
