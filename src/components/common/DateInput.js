import { useState } from 'react';
import { Platform } from 'react-native';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatClock, formatDay, uses24HourClock } from '../../utils/times';
import { ChoiceBox } from './ChoiceBox';
import { Tappable } from './Tappable';

const MODES = {
    date: { icon: 'calendar-outline', format: formatDay, display: 'inline' },
    time: { icon: 'time-outline', format: formatClock, display: 'spinner' },
};

/**
 * Opens the platform's date or time picker, bound to no form.
 * @param {object} props
 * @param {'date' | 'time'} props.mode Only that part of the Date given to `onChange` means anything.
 * @param {Date | null} props.value
 * @param {Date} [props.min] The first day on offer, as `max` is the last.
 */
export function DateInput({ label, mode, value, onChange, min, max, invalid }) {
    const { colors, dark } = useAppTheme();
    const [opened, setOpened] = useState(null);
    const { icon, format, display } = MODES[mode];
    const text = value ? format(value) : undefined;
    return (
        <>
            <Tappable
                label={label}
                aria-valuetext={text}
                onPress={() => setOpened(value ?? min ?? new Date())}
            >
                <ChoiceBox icon={icon} text={text} focused={opened !== null} invalid={invalid} />
            </Tappable>
            <DateTimePickerModal
                isVisible={opened !== null}
                mode={mode}
                date={opened ?? value ?? undefined}
                minimumDate={min}
                maximumDate={max}
                is24Hour={uses24HourClock()}
                {...Platform.select({
                    ios: {
                        display,
                        isDarkModeEnabled: dark,
                        themeVariant: dark ? 'dark' : 'light',
                        accentColor: colors.primary,
                        buttonTextColorIOS: colors.primary,
                    },
                })}
                onConfirm={(picked) => {
                    setOpened(null);
                    onChange(picked);
                }}
                onCancel={() => setOpened(null)}
            />
        </>
    );
}
