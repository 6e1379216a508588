import { FlatList, StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';

/** A row of DateTiles that scrolls to the edges of its card. Props go to `FlatList`. */
export function DateStrip(props) {
    return (
        <FlatList
            horizontal
            tabIndex={0}
            showsHorizontalScrollIndicator={false}
            style={styles.strip}
            contentContainerStyle={styles.tiles}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    strip: { marginHorizontal: -spacing.lg },
    tiles: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
