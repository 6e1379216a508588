import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { CountBadge } from './CountBadge';
import { Tappable } from './Tappable';

/**
 * Tabs inside a screen. They share its width, and scroll when they need more.
 * @param {{ tabs: { value: string, label: string, count?: number }[], value: string, onChange: Function }} props
 */
export function UnderlinedTabs({ tabs, value, onChange }) {
    const { colors } = useAppTheme();
    const bar = useRef(null);
    const reveal = ({ nativeEvent }) => bar.current?.scrollTo({ x: nativeEvent.layout.x });

    return (
        <ScrollView
            horizontal
            ref={bar}
            role="tablist"
            alwaysBounceHorizontal={false}
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}
            contentContainerStyle={styles.tabs}
        >
            {tabs.map((tab) => {
                const selected = tab.value === value;
                return (
                    <Tappable
                        key={tab.value}
                        role="tab"
                        aria-selected={selected}
                        onPress={() => onChange(tab.value)}
                        onLayout={selected ? reveal : undefined}
                        style={[styles.tab, selected && { borderColor: colors.brand }]}
                    >
                        <AppText variant="label" tone={selected ? 'primary' : 'quiet'}>
                            {tab.label}
                        </AppText>
                        <CountBadge count={tab.count} muted={!selected} />
                    </Tappable>
                );
            })}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    bar: { flexGrow: 0, flexShrink: 0, borderBottomWidth: StyleSheet.hairlineWidth },
    tabs: { flexGrow: 1 },
    tab: {
        flexGrow: 1,
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
        borderBottomWidth: 2,
        borderColor: 'transparent',
    },
});
