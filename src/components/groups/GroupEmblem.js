import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { initialsOf } from '../../utils/words';
import { AppText } from '../common/AppText';
import { BrandGradient } from '../common/BrandGradient';
import { Icon } from '../common/Icon';

/** A group's initials on a rounded square, which tells it apart from a person's circle. */
export function GroupEmblem({ group, onGradient = false }) {
    const { colors } = useAppTheme();
    const initials = initialsOf(group.name);
    const Face = onGradient ? View : BrandGradient;
    const cover = { backgroundColor: colors.gradientWash, borderColor: colors.onGradient };
    return (
        <Face aria-hidden style={[styles.emblem, onGradient && [styles.large, cover]]}>
            {initials ? (
                <AppText
                    variant={onGradient ? 'display' : 'heading'}
                    tone="onGradient"
                    allowFontScaling={false}
                >
                    {initials}
                </AppText>
            ) : (
                <Icon name="people" size={26} tone="onGradient" />
            )}
        </Face>
    );
}

const styles = StyleSheet.create({
    emblem: {
        width: 48,
        height: 48,
        borderRadius: radius.card,
        alignItems: 'center',
        justifyContent: 'center',
    },
    large: { width: 68, height: 68, borderRadius: radius.sheet, borderWidth: 2 },
});
