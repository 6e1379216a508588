import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/** The grey box around any input. Its edge turns pink while `focused`, and red when `invalid`. */
export function FieldBox({ focused = false, invalid = false, style, ...rest }) {
    const { colors } = useAppTheme();
    const edge = focused ? colors.brand : colors.border;
    return (
        <View
            style={[
                styles.box,
                { backgroundColor: colors.field, borderColor: invalid ? colors.error : edge },
                style,
            ]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    box: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        borderRadius: radius.field,
        borderWidth: 1,
    },
});
