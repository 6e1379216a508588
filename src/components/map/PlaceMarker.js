import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { SPORTS } from '../../constants/sports';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';

const MARKER_SIZE = { width: 44, height: 54 };
const DROP = 'M22 52C17 44 2 36 2 22a20 20 0 0 1 40 0c0 14-15 22-20 30Z';

/** A drop whose tip, at the middle of its lower edge, points at the place. */
export function PlaceMarker({ sport }) {
    const { colors } = useAppTheme();
    const { color = colors.brand, icon } = SPORTS[sport] ?? {};
    return (
        <View style={styles.marker}>
            <Svg {...MARKER_SIZE}>
                <Path d={DROP} fill={color} stroke={colors.onGradient} strokeWidth={2.5} />
                {!icon && <Circle cx={22} cy={22} r={7} fill={colors.onGradient} />}
            </Svg>
            {icon && <Icon name={icon} size={24} tone="onGradient" style={styles.icon} />}
        </View>
    );
}

const styles = StyleSheet.create({
    marker: { ...MARKER_SIZE, pointerEvents: 'none' },
    icon: { position: 'absolute', top: 10, left: 10 },
});
