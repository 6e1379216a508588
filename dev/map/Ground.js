import { StyleSheet, View } from 'react-native';
import { worldSize } from '../../src/utils/mapGeometry';
import { toScreen } from './projection';
import { Streets } from './Streets';

/**
 * Streets are slow to draw, so they are drawn for the settled view, `spare` points beyond each
 * edge, and that picture is slid and stretched while the map moves.
 */
export function Ground({ frame, settled, spare, tiles, palette }) {
    const size = { width: frame.width + 2 * spare, height: frame.height + 2 * spare };
    const centre = toScreen(settled, frame);
    const transform = [
        { translateX: centre.x - size.width / 2 },
        { translateY: centre.y - size.height / 2 },
        { scale: worldSize(frame.zoom) / worldSize(settled.zoom) },
    ];
    return (
        <View aria-hidden style={[styles.ground, size, { transform }]}>
            <Streets {...settled} {...size} tiles={tiles} palette={palette} />
        </View>
    );
}

const styles = StyleSheet.create({
    ground: { position: 'absolute', pointerEvents: 'none', willChange: 'transform' },
});
