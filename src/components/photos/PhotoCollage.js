import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { thumbnailOf } from '../../utils/photos';
import { Tappable } from '../common/Tappable';

const SEAM = 2;

/** One to four photos: the cover, with the others stacked beside it. Each opens the viewer. */
export function PhotoCollage({ urls, style }) {
    const navigation = useNavigation();
    const { colors } = useAppTheme();
    const [cover, ...others] = urls.map((url, index) => (
        <Tappable
            key={url}
            label={`Open photo ${index + 1} of ${urls.length}`}
            onPress={() => navigation.navigate('PhotoViewer', { urls, index })}
            style={[styles.fill, { backgroundColor: colors.skeleton }]}
        >
            <Image source={thumbnailOf(url)} accessibilityLabel="" style={styles.fill} />
            {/* Over the thumbnail, which the list has already loaded. */}
            {index === 0 && (
                <Image source={url} accessibilityLabel="" style={StyleSheet.absoluteFill} />
            )}
        </Tappable>
    ));
    return (
        <View style={[styles.collage, style]}>
            <View style={others.length > 1 ? styles.wide : styles.fill}>{cover}</View>
            {others.length > 0 && <View style={styles.stack}>{others}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    collage: { flexDirection: 'row', gap: SEAM },
    fill: { flex: 1 },
    wide: { flex: 2 },
    stack: { flex: 1, gap: SEAM },
});
