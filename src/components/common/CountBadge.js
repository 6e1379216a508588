import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';

const LARGEST_SHOWN = 999;

/** A number in a small pill, pink unless `muted`. Zero draws nothing. */
export function CountBadge({ count, muted = false, style }) {
    const { colors } = useAppTheme();
    if (!count) return null;
    return (
        <View
            style={[
                styles.badge,
                { backgroundColor: muted ? colors.skeleton : colors.primary },
                style,
            ]}
        >
            <AppText variant="tag" tone={muted ? 'quiet' : 'onPrimary'} maxFontSizeMultiplier={1.3}>
                {count > LARGEST_SHOWN ? `${LARGEST_SHOWN}+` : count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        minWidth: 20,
        alignItems: 'center',
        paddingHorizontal: 6,
        paddingVertical: 2,
        borderRadius: radius.pill,
    },
});
