// Each choice enters where the native side would send it, so that the libraries' own code runs.
import { act, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { expectNoText, press } from './gestures';

const sendNativeEvent = (handler, nativeEvent) => act(async () => handler({ nativeEvent }));

/** Chooses the row `text` on the wheel, or in the dialog, of the field `label`. */
export const pickOption = Platform.select({
    async ios(label, text) {
        await press(label);
        const { items, onChange } = screen.UNSAFE_getByType('RNCPicker').props;
        const newIndex = items.findIndex((item) => item.label === text);
        await sendNativeEvent(onChange, { newIndex, newValue: items[newIndex].value });
        await press('Done');
    },
    async android(label, text) {
        const { items, onSelect } = (await screen.findByLabelText(label)).props;
        await sendNativeEvent(onSelect, {
            position: items.findIndex((item) => item.label === text),
        });
    },
});

/** @type {(label: string, mode: 'date' | 'time', moment: Date) => Promise<void>} */
export const pickMoment = Platform.select({
    async ios(label, mode, moment) {
        await press(label);
        const { onChange } = screen.UNSAFE_getByType('RNDateTimePicker').props;
        await sendNativeEvent(onChange, { timestamp: moment.getTime() });
        await press('Confirm');
        await expectNoText('Confirm');
    },
    async android(label, mode, moment) {
        const dialog = mode === 'date' ? NativeModules.RNCDatePicker : NativeModules.RNCTimePicker;
        dialog.open.mockResolvedValueOnce({
            action: `${mode}SetAction`,
            timestamp: moment.getTime(),
        });
        await press(label);
    },
});
