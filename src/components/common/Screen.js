import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { OfflineBanner } from './OfflineBanner';
import { PinnedFooter } from './PinnedFooter';
import { ScreenHeader } from './ScreenHeader';

/**
 * The frame of every screen: safe areas, header, offline banner and room for the keyboard.
 * @param {object} props
 * @param {string} [props.title] Draws the gradient header.
 * @param {boolean | Function} [props.back] On by default outside the tabs. A function replaces going back.
 * @param {object[]} [props.actions] RoundIconButton props, for the header's end.
 * @param {React.ReactNode} [props.header] Pinned below the gradient header, or alone on a plain bar.
 * @param {boolean} [props.scroll] Scrolls the children, in the gutter and evenly spaced.
 * @param {React.ReactNode} [props.footer] Pinned above the keyboard and the home bar.
 * @param {object} [props.scrollProps] Goes to the ScrollView, such as its `ref`.
 */
export function Screen({
    title,
    back,
    actions,
    header,
    scroll = false,
    footer,
    contentStyle,
    scrollProps,
    children,
}) {
    const { colors, dark } = useAppTheme();
    const insets = useSafeAreaInsets();
    const focused = useIsFocused();
    const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
    const bottomInset = inTabs ? 0 : insets.bottom;
    const titled = title !== undefined;

    return (
        <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={-bottomInset}
            style={[styles.fill, { backgroundColor: colors.ground }]}
        >
            {focused && <StatusBar style={titled || dark ? 'light' : 'dark'} />}
            {titled ? (
                <ScreenHeader title={title} back={back ?? !inTabs} actions={actions} />
            ) : (
                <View
                    style={{
                        height: insets.top,
                        backgroundColor: header ? colors.card : colors.ground,
                    }}
                />
            )}
            {header}
            <OfflineBanner />
            {scroll ? (
                <ScrollView
                    keyboardShouldPersistTaps="handled"
                    style={styles.fill}
                    contentContainerStyle={[styles.scrolled, contentStyle]}
                    {...scrollProps}
                >
                    {children}
                </ScrollView>
            ) : (
                <View style={[styles.fill, contentStyle]}>{children}</View>
            )}
            {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
            <View
                style={{
                    height: bottomInset,
                    backgroundColor: footer ? colors.card : colors.ground,
                }}
            />
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    scrolled: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg },
});
