import { Animated, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, spacing, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useEntrance } from '../../hooks/useEntrance';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

// Clear of the tab bar and the floating button, and of a pinned footer.
const CLEARANCE = 136;

/** A brief message near the foot of the screen. Without an action, touches pass through it. */
export function Toast({ message, action, dismiss }) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const entrance = useEntrance(spacing.lg);
    const bottom = Math.max(insets.bottom, useKeyboardHeight()) + CLEARANCE;

    function act() {
        dismiss();
        action.onPress();
    }

    return (
        <View style={[styles.frame, { bottom }, action ? styles.touchable : styles.untouchable]}>
            <Animated.View
                role="alert"
                style={[styles.toast, entrance, { backgroundColor: colors.inverse }]}
            >
                <AppText variant="small" tone="onInverse" style={styles.message}>
                    {message}
                </AppText>
                {action && (
                    <Tappable onPress={act} style={styles.action}>
                        <AppText variant="label" tone="inversePrimary" center>
                            {action.label}
                        </AppText>
                    </Tappable>
                )}
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { position: 'absolute', left: spacing.lg, right: spacing.lg, alignItems: 'center' },
    touchable: { pointerEvents: 'box-none' },
    untouchable: { pointerEvents: 'none' },
    toast: {
        ...shadow,
        width: '100%',
        maxWidth: 480,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        borderRadius: radius.card,
    },
    message: { flex: 1, paddingVertical: 14 },
    action: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
