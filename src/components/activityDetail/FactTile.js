import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useLargeText } from '../../hooks/useLargeText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

/** One of the four facts: half the row wide, or all of it where the text is large. */
export function FactTile({ icon, name, value, detail, detailTone = 'quiet', onPress }) {
    const { colors } = useAppTheme();
    const largeText = useLargeText();
    const Tile = onPress ? Tappable : View;
    return (
        <Tile
            accessible
            onPress={onPress}
            style={[styles.tile, largeText && styles.whole, { backgroundColor: colors.faintTint }]}
        >
            <View style={styles.heading}>
                <Icon name={icon} size={16} tone="brand" />
                <AppText variant="tag" tone="onTint" style={styles.name}>
                    {name}
                </AppText>
                {onPress && <Icon name="open-outline" size={14} tone="onTint" />}
            </View>
            <AppText variant="strong" numberOfLines={2}>
                {value}
            </AppText>
            {detail ? (
                <AppText variant="small" tone={detailTone}>
                    {detail}
                </AppText>
            ) : null}
        </Tile>
    );
}

const styles = StyleSheet.create({
    tile: { flexGrow: 1, flexBasis: '40%', padding: spacing.md, borderRadius: radius.card },
    whole: { flexBasis: '100%' },
    heading: { flexDirection: 'row', alignItems: 'center', gap: 6, marginBottom: spacing.xs },
    name: { flex: 1 },
});
