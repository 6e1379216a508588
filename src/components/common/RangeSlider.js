import Slider from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';
import { spacing, TOUCH_TARGET } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';

const ARROW_MOVES = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };
const MOST_MARKS = 5;

/**
 * A labelled slider that stops at the given values, bound to no form.
 * @param {object} props
 * @param {number[]} props.steps Ascending, and not necessarily evenly spaced.
 * @param {(value: number) => string} props.format
 */
export function RangeSlider({ label, steps, value, onChange, format, ...frame }) {
    const { colors } = useAppTheme();
    const index = Math.min(steps.filter((step) => step < value).length, steps.length - 1);
    const marks = steps.length <= MOST_MARKS ? steps : [steps[0], steps.at(-1)];

    function moveTo(next) {
        if (next !== index && next in steps) onChange(steps[next]);
    }

    // The library's browser slider has neither a value for screen readers nor keys.
    const browserAccess = {
        tabIndex: 0,
        'aria-valuemin': steps[0],
        'aria-valuemax': steps.at(-1),
        'aria-valuenow': value,
        'aria-valuetext': format(value),
        onKeyDown: ({ key }) => moveTo(index + (ARROW_MOVES[key] ?? 0)),
    };

    // Positions count from one, because the library takes a value of zero for none.
    return (
        <FieldFrame label={label} aside={format(value)} asideTone="primary" {...frame}>
            <Slider
                aria-label={label}
                minimumValue={1}
                maximumValue={steps.length}
                step={1}
                tapToSeek
                value={index + 1}
                onValueChange={(position) => moveTo(Math.round(position) - 1)}
                minimumTrackTintColor={colors.brand}
                maximumTrackTintColor={colors.track}
                thumbTintColor={colors.primary}
                style={styles.slider}
                {...Platform.select({
                    web: browserAccess,
                    default: {
                        accessibilityLabel: label,
                        accessibilityValue: { text: format(value) },
                    },
                })}
            />
            <View aria-hidden style={styles.marks}>
                {marks.map((mark) => (
                    <AppText key={mark} variant="caption" tone="quiet">
                        {format(mark)}
                    </AppText>
                ))}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    slider: { height: TOUCH_TARGET },
    marks: {
        flexDirection: 'row',
        justifyContent: 'space-between',
        marginTop: -spacing.md,
        pointerEvents: 'none',
    },
});
