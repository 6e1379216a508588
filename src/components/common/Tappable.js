import { Pressable, StyleSheet } from 'react-native';

/**
 * Anything that can be pressed. Other props go to `Pressable`.
 * @param {object} props
 * @param {string} [props.label] What a screen reader says, where the visible text is not enough.
 * @param {string} [props.role] 'button' unless given.
 */
export function Tappable({ label, role = 'button', style, ...rest }) {
    return (
        <Pressable
            role={role}
            aria-label={label}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...rest}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.6 },
});
