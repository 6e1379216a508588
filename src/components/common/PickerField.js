import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { ChoiceBox } from './ChoiceBox';
import { FieldFrame } from './FieldFrame';
import { PillButton } from './PillButton';
import { Sheet } from './Sheet';
import { Tappable } from './Tappable';

/**
 * A form's field that chooses one option with the platform's picker. On iOS that is a wheel, which
 * opens in a sheet. Elsewhere it opens a list of its own, and lies unseen over the box.
 * @param {{ options: { value: *, label: string, icon?: string, hint?: string }[] }} props
 */
export function PickerField({ control, name, label, hint, options, style }) {
    const { colors } = useAppTheme();
    const { field, fieldState } = useController({ control, name });
    const [active, setActive] = useState(false);
    const open = () => setActive(true);
    const close = () => setActive(false);
    const chosen = options.find((option) => option.value === (field.value ?? null));
    const face = {
        icon: chosen?.icon,
        text: chosen?.label,
        focused: active,
        invalid: fieldState.invalid,
    };

    // A picker always rests on some row, and choosing that row again reports nothing.
    const rows = chosen ? options : [{ value: null, label: 'Choose' }, ...options];
    const picker = {
        accessibilityLabel: label,
        selectedValue: String(chosen?.value ?? null),
        onValueChange: (_text, index) => field.onChange(rows[index].value),
        children: rows.map((row) => (
            <Picker.Item key={String(row.value)} value={String(row.value)} label={row.label} />
        )),
    };

    return (
        <FieldFrame
            label={label}
            hint={hint ?? chosen?.hint}
            error={fieldState.error?.message}
            style={style}
        >
            {Platform.OS === 'ios' ? (
                <View>
                    <Tappable label={label} aria-valuetext={chosen?.label} onPress={open}>
                        <ChoiceBox {...face} />
                    </Tappable>
                    <Sheet
                        visible={active}
                        onClose={close}
                        title={label}
                        scroll={false}
                        footer={<PillButton wide label="Done" onPress={close} />}
                    >
                        <Picker {...picker} itemStyle={{ color: colors.text }} />
                    </Sheet>
                </View>
            ) : (
                <View>
                    <ChoiceBox aria-hidden {...face} />
                    <Picker
                        {...picker}
                        prompt={label}
                        onFocus={open}
                        onBlur={close}
                        style={styles.unseen}
                    />
                </View>
            )}
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    unseen: { position: 'absolute', width: '100%', height: '100%', opacity: 0 },
});
