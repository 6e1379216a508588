import { useController } from 'react-hook-form';
import { RangeSlider } from './RangeSlider';

/** A RangeSlider as a form's field. */
export function SliderField({ control, name, ...rest }) {
    const { field, fieldState } = useController({ control, name });
    return (
        <RangeSlider
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
            {...rest}
        />
    );
}
