import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { animateTo } from '../utils/motion';
import { useReduceMotion } from './useReduceMotion';

/**
 * Returns an animated style that fades a view in on mount. It also translates the view up by
 * `distance` points, unless Reduce Motion is enabled.
 */
export function useEntrance(distance) {
    const initialOffset = useReduceMotion() ? 0 : distance;
    const [style] = useState(() => {
        const opacity = new Animated.Value(0);
        const translateY = opacity.interpolate({
            inputRange: [0, 1],
            outputRange: [initialOffset, 0],
        });
        return { opacity, transform: [{ translateY }] };
    });

    useEffect(() => {
        const entrance = animateTo(style.opacity, 1, 220);
        entrance.start();
        return () => entrance.stop();
    }, [style]);

    return style;
}
