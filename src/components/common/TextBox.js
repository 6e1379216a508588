import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { fontSize, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { FieldBox } from './FieldBox';

/**
 * A text input in its box, bound to no form. Other props go to `TextInput`.
 * @param {{ left?: React.ReactNode, right?: React.ReactNode, invalid?: boolean }} props
 */
export function TextBox({
    left,
    right,
    invalid = false,
    multiline = false,
    onFocus,
    onBlur,
    style,
    inputStyle,
    ...rest
}) {
    const { colors, dark } = useAppTheme();
    const [focused, setFocused] = useState(false);
    return (
        <FieldBox focused={focused} invalid={invalid} style={style}>
            {left}
            <TextInput
                aria-invalid={invalid}
                multiline={multiline}
                maxFontSizeMultiplier={2}
                placeholderTextColor={colors.quiet}
                cursorColor={colors.brand}
                keyboardAppearance={dark ? 'dark' : 'light'}
                onFocus={(event) => {
                    setFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setFocused(false);
                    onBlur?.(event);
                }}
                style={[
                    styles.input,
                    multiline && styles.multiline,
                    { color: colors.text },
                    inputStyle,
                ]}
                {...rest}
            />
            {right}
        </FieldBox>
    );
}

const styles = StyleSheet.create({
    // The box shows focus, so a browser need not outline the input as well.
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        paddingHorizontal: 0,
        paddingVertical: spacing.md,
        fontSize: fontSize.body,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
