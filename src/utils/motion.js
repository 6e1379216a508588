import { Animated, Easing, Platform } from 'react-native';

/** An animation of an `Animated.Value`, with the app's one easing. */
export function animateTo(value, toValue, duration) {
    return Animated.timing(value, {
        toValue,
        duration,
        easing: Easing.out(Easing.cubic),
        isInteraction: false,
        useNativeDriver: Platform.OS !== 'web',
    });
}
