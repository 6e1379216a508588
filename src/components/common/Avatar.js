import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { thumbnailOf } from '../../utils/photos';
import { initialsOf } from '../../utils/words';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * A person's photo, over their initials until it loads or where there is none.
 * @param {object} props
 * @param {{ displayName: string, photoUrl?: string } | null} props.person Null for a deleted account.
 * @param {boolean | string} [props.ring] True for a pink ring, or a theme colour by name.
 */
export function Avatar({ person, size = 44, ring = false, style }) {
    const { colors } = useAppTheme();
    const initials = initialsOf(person?.displayName ?? '');
    const fontSize = Math.round(size * 0.36);
    const border = ring && {
        borderWidth: size > 64 ? 4 : 2,
        borderColor: colors[ring === true ? 'brand' : ring],
    };
    return (
        <View
            aria-hidden
            style={[
                styles.circle,
                { width: size, height: size, backgroundColor: colors.tint },
                border,
                style,
            ]}
        >
            {initials ? (
                <AppText
                    variant="tag"
                    tone="onTint"
                    allowFontScaling={false}
                    style={{ fontSize, lineHeight: fontSize * 1.3 }}
                >
                    {initials}
                </AppText>
            ) : (
                <Icon name="person" size={size / 2} tone="onTint" />
            )}
            {person?.photoUrl ? (
                <Image
                    source={thumbnailOf(person.photoUrl)}
                    recyclingKey={person.photoUrl}
                    accessibilityLabel=""
                    style={styles.photo}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    circle: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        borderRadius: radius.pill,
    },
    photo: { position: 'absolute', width: '100%', height: '100%' },
});
