import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { animateTo } from '../utils/motion';

/** An animated style that fades a view in and lifts it by `distance` points when it mounts. */
export function useEntrance(distance) {
    const [style] = useState(() => {
        const opacity = new Animated.Value(0);
        const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
        return { opacity, transform: [{ translateY }] };
    });

    useEffect(() => {
        const entrance = animateTo(style.opacity, 1, 220);
        entrance.start();
        return () => entrance.stop();
    }, [style]);

    return style;
}
