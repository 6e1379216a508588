import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { radius } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { fitOutline } from '../../utils/trackDrawing';

const BOX = { width: 320, height: 180, margin: 18 };

export function RouteOutline({ outline }) {
    const { colors } = useAppTheme();
    const { path, start, finish } = fitOutline(outline, BOX);
    const dot = { r: 6, stroke: colors.card, strokeWidth: 2 };
    return (
        <View
            accessible
            role="img"
            aria-label="Outline of the route"
            style={[styles.frame, { backgroundColor: colors.faintTint }]}
        >
            <Svg width="100%" height="100%" viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
                <Path
                    d={path}
                    fill="none"
                    stroke={colors.brand}
                    strokeWidth={3}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
                <Circle {...dot} cx={finish[0]} cy={finish[1]} fill={colors.text} />
                <Circle {...dot} cx={start[0]} cy={start[1]} fill={colors.success} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { aspectRatio: BOX.width / BOX.height, borderRadius: radius.field },
});
