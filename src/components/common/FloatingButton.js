import { StyleSheet } from 'react-native';
import { radius, shadow, spacing } from '../../constants/theme';
import { BrandGradient } from './BrandGradient';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

const SIZE = 56;

/** The room that a list leaves at its end, so that the button covers nothing there. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + spacing.xxl;

/** The round gradient button that creates something, in a screen's lower corner. */
export function FloatingButton({ label, onPress }) {
    return (
        <Tappable label={label} onPress={onPress} style={styles.button}>
            <BrandGradient style={styles.face}>
                <Icon name="add" size={30} tone="onGradient" />
            </BrandGradient>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        ...shadow,
        position: 'absolute',
        right: spacing.lg,
        bottom: spacing.lg,
        borderRadius: radius.pill,
    },
    face: {
        width: SIZE,
        height: SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: SIZE / 2,
    },
});
