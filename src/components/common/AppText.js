import { StyleSheet, Text } from 'react-native';
import { fontSize } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

/**
 * All text in the app. Other props go to `Text`.
 * @param {object} props
 * @param {'display'|'title'|'heading'|'strong'|'body'|'label'|'small'|'caption'|'tag'} [props.variant]
 * @param {string} [props.tone] A theme colour by name, such as 'quiet', 'onTint' or 'error'.
 */
export function AppText({ variant = 'body', tone = 'text', center = false, style, ...rest }) {
    const { colors } = useAppTheme();
    return (
        <Text
            maxFontSizeMultiplier={2}
            style={[
                styles.text,
                styles[variant],
                { color: colors[tone] },
                center && styles.center,
                style,
            ]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    // A browser would otherwise let one long word push a row wider than the screen.
    text: { minWidth: 0 },
    display: { fontSize: fontSize.display, lineHeight: 30, fontWeight: '800', letterSpacing: -0.4 },
    title: { fontSize: fontSize.title, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
    heading: { fontSize: fontSize.heading, lineHeight: 24, fontWeight: '700', letterSpacing: -0.2 },
    strong: { fontSize: fontSize.body, lineHeight: 22, fontWeight: '600' },
    body: { fontSize: fontSize.body, lineHeight: 22 },
    label: { fontSize: fontSize.small, lineHeight: 20, fontWeight: '600' },
    small: { fontSize: fontSize.small, lineHeight: 20 },
    caption: { fontSize: fontSize.caption, lineHeight: 16 },
    tag: { fontSize: fontSize.caption, lineHeight: 16, fontWeight: '600' },
    center: { textAlign: 'center' },
});
