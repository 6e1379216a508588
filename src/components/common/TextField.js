import { textLength } from '@turnout/rules/text.js';
import { useController } from 'react-hook-form';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';
import { TextBox } from './TextBox';

/**
 * A form's text field. Other props go to `TextInput`.
 * @param {object} props
 * @param {number} [props.limit] Shows a counter. Longer text is kept, for the schema to refuse.
 * @param {string} [props.prefix] Fixed text before the input, such as "@".
 */
export function TextField({
    control,
    name,
    label,
    hint,
    limit,
    prefix,
    onChangeText,
    style,
    ...rest
}) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState,
    } = useController({ control, name });
    const text = String(value ?? '');
    const length = textLength(text);
    return (
        <FieldFrame
            label={label}
            hint={hint}
            error={fieldState.error?.message}
            aside={limit && `${length}/${limit}`}
            asideTone={length > limit ? 'error' : 'quiet'}
            style={style}
        >
            <TextBox
                ref={ref}
                aria-label={label}
                invalid={fieldState.invalid}
                left={prefix && <AppText tone="quiet">{prefix}</AppText>}
                value={text}
                onChangeText={(next) => {
                    onChange(next);
                    onChangeText?.(next);
                }}
                onBlur={onBlur}
                {...rest}
            />
        </FieldFrame>
    );
}
