import { StyleSheet, View } from 'react-native';
import { toScreen, toWorld } from './projection';

/** Holds its children over a point of the map: centred on it, or `standing` on it. */
export function Anchored({ point, frame, standing = false, children }) {
    const { x, y } = toScreen(toWorld(point), frame);
    const transform = [{ translateX: x }, { translateY: y }];
    return (
        <View style={[styles.anchor, standing && styles.standing, { transform }]}>{children}</View>
    );
}

const styles = StyleSheet.create({
    anchor: {
        position: 'absolute',
        top: -30,
        left: -30,
        width: 60,
        height: 60,
        alignItems: 'center',
        justifyContent: 'center',
        pointerEvents: 'box-none',
    },
    standing: { top: -60, justifyContent: 'flex-end' },
});
