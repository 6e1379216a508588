import { useController } from 'react-hook-form';
import { ChoiceChips } from './ChoiceChips';
import { FieldFrame } from './FieldFrame';

/** ChoiceChips as a form's field. Without a `hint`, it shows the chosen option's own. */
export function ChipsField({ control, name, label, hint, options, multiple, style }) {
    const { field, fieldState } = useController({ control, name });
    const chosen = options.find((option) => option.value === field.value);
    return (
        <FieldFrame
            label={label}
            hint={hint ?? chosen?.hint}
            error={fieldState.error?.message}
            style={style}
        >
            <ChoiceChips
                label={label}
                options={options}
                multiple={multiple}
                value={field.value}
                onChange={field.onChange}
            />
        </FieldFrame>
    );
}
