import { Image } from 'expo-image';
import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { animateTo } from '../../utils/motion';
import { thumbnailOf } from '../../utils/photos';

const MAX_ZOOM = 5;
const SETTLE_MS = 200;

/** Keeps the spot where a pinch began between the fingers, and settles back when they lift. */
function createZoom(width, height) {
    const [scale, x, y] = [1, 0, 0].map((value) => new Animated.Value(value));
    let start;
    const gesture = Gesture.Pinch()
        .runOnJS(true)
        .onStart((event) => (start = event))
        .onUpdate((event) => {
            if (event.numberOfPointers < 2) return;
            const zoom = Math.min(Math.max(event.scale, 1), MAX_ZOOM);
            scale.setValue(zoom);
            x.setValue(event.focalX - width / 2 - (start.focalX - width / 2) * zoom);
            y.setValue(event.focalY - height / 2 - (start.focalY - height / 2) * zoom);
        })
        .onFinalize(() => {
            animateTo(scale, 1, SETTLE_MS).start();
            [x, y].forEach((shift) => animateTo(shift, 0, SETTLE_MS).start());
        });
    return { gesture, transform: [{ translateX: x }, { translateY: y }, { scale }] };
}

/** A whole photo in a frame of the given size, which two fingers magnify. */
export function PinchablePhoto({ url, label, width, height }) {
    const { gesture, transform } = useMemo(() => createZoom(width, height), [width, height]);
    return (
        <GestureDetector gesture={gesture} touchAction="pan-x">
            <View collapsable={false} style={[styles.frame, { width, height }]}>
                <Animated.View style={[styles.fill, { transform }]}>
                    <Image
                        accessible
                        source={url}
                        placeholder={{ uri: thumbnailOf(url) }}
                        contentFit="contain"
                        placeholderContentFit="contain"
                        accessibilityLabel={label}
                        style={styles.fill}
                    />
                </Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    frame: { overflow: 'hidden' },
    fill: { flex: 1 },
});
