import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

/** A ringed circle that presses pass through. */
export function Disc({ label, radius, ring, color, ringColor = color, opacity = 1 }) {
    const middle = radius + ring;
    return (
        <View role="img" aria-label={label} style={styles.disc}>
            <Svg width={2 * middle} height={2 * middle}>
                <Circle
                    cx={middle}
                    cy={middle}
                    r={radius + ring / 2}
                    fill={color}
                    fillOpacity={opacity}
                    stroke={ringColor}
                    strokeWidth={ring}
                />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    disc: { pointerEvents: 'none' },
});
