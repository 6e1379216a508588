import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { atClockTime, toDayString } from '../../utils/times';
import { DateInput } from './DateInput';
import { FieldFrame } from './FieldFrame';

const TO_FORM_VALUE = {
    date: (picked, current) => atClockTime(picked, current).toISOString(),
    time: (picked, current) => atClockTime(current, picked).toISOString(),
    day: (picked) => toDayString(picked),
};

/**
 * A form's date or time, held as the string that the server takes.
 * @param {object} props
 * @param {'date' | 'time' | 'day'} [props.mode] 'date' and 'time' each edit their part of one ISO
 * instant, so two fields can share a name. 'day' holds a plain YYYY-MM-DD.
 * @param {Date} [props.min] The first day on offer, as `max` is the last.
 * @param {boolean} [props.hideError] For one of two fields that share a name.
 */
export function DateField({
    control,
    name,
    label,
    hint,
    mode = 'date',
    min,
    max,
    hideError = false,
    style,
}) {
    const { field, fieldState } = useController({ control, name });
    const current = field.value ? parseISO(field.value) : null;
    return (
        <FieldFrame
            label={label}
            hint={hint}
            error={hideError ? undefined : fieldState.error?.message}
            style={style}
        >
            <DateInput
                label={label}
                mode={mode === 'time' ? 'time' : 'date'}
                value={current}
                min={min}
                max={max}
                invalid={fieldState.invalid}
                onChange={(picked) =>
                    field.onChange(TO_FORM_VALUE[mode](picked, current ?? picked))
                }
            />
        </FieldFrame>
    );
}
