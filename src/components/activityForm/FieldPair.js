import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../constants/theme';

const NARROWEST_FIELD = 140;

/** Two fields side by side, or one above the other where the screen is narrow or the text large. */
export function FieldPair({ children }) {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.pair}>
            {Children.map(children, (field) => (
                <View style={[styles.field, { flexBasis: NARROWEST_FIELD * fontScale }]}>
                    {field}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    pair: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
    field: { flexGrow: 1, flexShrink: 1 },
});
