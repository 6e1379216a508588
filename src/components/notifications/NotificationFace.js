import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Avatar } from '../common/Avatar';
import { Icon } from '../common/Icon';

const SIZE = 48;

/** Who did it, with an icon for what they did. Where nobody is named, the icon alone. */
export function NotificationFace({ actor, icon }) {
    const { colors } = useAppTheme();
    const paint = { backgroundColor: colors.primary, borderColor: colors.card };
    return (
        <View style={styles.face}>
            {actor && <Avatar person={actor} size={SIZE} />}
            <View style={[styles.disc, actor ? styles.corner : styles.face, paint]}>
                <Icon name={icon} size={actor ? 11 : 22} tone="onPrimary" />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    face: { width: SIZE, height: SIZE },
    disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
    corner: { position: 'absolute', right: -4, bottom: -4, width: 22, height: 22, borderWidth: 2 },
});
