import { StyleSheet, View } from 'react-native';

/** Lays pills side by side, and wraps them when they run out of room. */
export function PillRow({ style, ...rest }) {
    return <View style={[styles.row, style]} {...rest} />;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
