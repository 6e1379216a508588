import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

/**
 * A few numbers side by side, each over its name.
 * @param {{ stats: { label: string, value: string | number, onPress?: Function }[] }} props
 */
export function StatStrip({ stats, style }) {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.strip, style]}>
            {stats.map(({ label, value, onPress }, index) => {
                const Cell = onPress ? Tappable : View;
                return (
                    <Cell
                        key={label}
                        onPress={onPress}
                        style={[
                            styles.cell,
                            index > 0 && styles.divided,
                            { borderColor: colors.border },
                        ]}
                    >
                        <AppText variant="title" center>
                            {value}
                        </AppText>
                        <AppText variant="caption" tone="quiet" center maxFontSizeMultiplier={1.3}>
                            {label}
                        </AppText>
                    </Cell>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { flexDirection: 'row', alignSelf: 'stretch' },
    cell: { flex: 1, gap: 2, paddingHorizontal: spacing.xs },
    divided: { borderLeftWidth: 1 },
});
