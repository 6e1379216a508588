import {
    Animated,
    KeyboardAvoidingView,
    Pressable,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useEntrance } from '../../hooks/useEntrance';
import { AppText } from './AppText';
import { PinnedFooter } from './PinnedFooter';
import { RoundIconButton } from './RoundIconButton';

/** The backdrop and panel of an open Sheet, which describes these props. */
export function SheetPanel({
    title,
    onClose,
    footer,
    scroll = true,
    flush = false,
    tall = false,
    children,
}) {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const { opacity, transform } = useEntrance(320);
    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[styles.frame, { paddingTop: insets.top + spacing.xl }]}
        >
            <Animated.View
                style={[StyleSheet.absoluteFill, { opacity, backgroundColor: colors.scrim }]}
            >
                <Pressable
                    accessible={false}
                    tabIndex={-1}
                    onPress={onClose}
                    style={styles.backdrop}
                />
            </Animated.View>
            <Animated.View
                onAccessibilityEscape={onClose}
                style={[
                    styles.panel,
                    tall && styles.fill,
                    { transform, backgroundColor: colors.card, paddingBottom: insets.bottom },
                ]}
            >
                <View style={styles.header}>
                    <AppText
                        role="heading"
                        aria-level={2}
                        variant="heading"
                        numberOfLines={2}
                        style={styles.fill}
                    >
                        {title}
                    </AppText>
                    <RoundIconButton icon="close" label="Close" variant="quiet" onPress={onClose} />
                </View>
                {scroll ? (
                    <ScrollView
                        alwaysBounceVertical={false}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[styles.content, !flush && styles.gutter]}
                    >
                        {children}
                    </ScrollView>
                ) : (
                    children
                )}
                {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
            </Animated.View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, justifyContent: 'flex-end' },
    fill: { flex: 1 },
    backdrop: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
    panel: {
        flexShrink: 1,
        width: '100%',
        maxWidth: 560,
        alignSelf: 'center',
        overflow: 'hidden',
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
    },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: spacing.sm,
        paddingLeft: spacing.lg,
    },
    content: { paddingBottom: spacing.lg },
    gutter: { gap: spacing.lg, paddingHorizontal: spacing.lg },
});
