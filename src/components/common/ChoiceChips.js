import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Chip } from './Chip';

/**
 * Chips to choose one option from, or several.
 * @param {object} props
 * @param {string} props.label Names the group for screen readers.
 * @param {{ value: *, label: string, icon?: string, spokenLabel?: string }[]} props.options
 * @param {*} props.value The chosen value, or an array of them when `multiple`.
 */
export function ChoiceChips({ label, options, value, onChange, multiple = false }) {
    const chosen = multiple ? (value ?? []) : [value];

    function choose(next) {
        if (!multiple) onChange(next);
        else if (chosen.includes(next)) onChange(chosen.filter((other) => other !== next));
        else onChange([...chosen, next]);
    }

    return (
        <View role={multiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.chips}>
            {options.map((option) => (
                <Chip
                    key={String(option.value)}
                    role={multiple ? 'checkbox' : 'radio'}
                    aria-checked={chosen.includes(option.value)}
                    selected={chosen.includes(option.value)}
                    label={option.label}
                    spokenLabel={option.spokenLabel}
                    icon={option.icon}
                    onPress={() => choose(option.value)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
