import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

/** One pace group: a radio button where there is an `onPress`. */
export function PaceGroupRow({ group, chosen, onPress }) {
    const { colors } = useAppTheme();
    const Frame = onPress ? Tappable : View;
    const behaviour = onPress
        ? { role: 'radio', 'aria-checked': chosen, onPress }
        : { role: 'listitem' };
    const restingIcon = onPress ? 'ellipse-outline' : 'speedometer-outline';
    return (
        <Frame
            {...behaviour}
            style={[styles.row, { backgroundColor: chosen ? colors.tint : colors.field }]}
        >
            <Icon name={chosen ? 'checkmark-circle' : restingIcon} size={22} tone="brand" />
            <View style={styles.words}>
                <AppText variant="strong" tone={chosen ? 'onTint' : 'text'}>
                    {group.label}
                </AppText>
                <AppText variant="small" tone="quiet">
                    {group.leader
                        ? `${group.pace} · Led by ${group.leader.displayName}`
                        : group.pace}
                </AppText>
            </View>
            <AppText variant="tag" tone="quiet">{`${group.goingCount} going`}</AppText>
        </Frame>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        padding: spacing.md,
        borderRadius: radius.field,
    },
    words: { flex: 1 },
});
