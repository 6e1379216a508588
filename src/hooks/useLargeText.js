import { useWindowDimensions } from 'react-native';

const LARGE_SCALE = 1.4;

/** Whether the person's text is so large that things side by side should stack. */
export function useLargeText() {
    return useWindowDimensions().fontScale > LARGE_SCALE;
}
