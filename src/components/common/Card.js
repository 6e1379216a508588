import { StyleSheet, View } from 'react-native';
import { radius, shadow, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** A rounded surface. `flush` drops the padding, for rows that run from edge to edge. */
export function Card({ flush = false, style, ...rest }) {
    const { colors } = useAppTheme();
    return (
        <View
            style={[
                styles.card,
                flush ? styles.flush : styles.padded,
                { backgroundColor: colors.card },
                style,
            ]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    card: { ...shadow, borderRadius: radius.card },
    padded: { padding: spacing.lg },
    flush: { overflow: 'hidden' },
});
