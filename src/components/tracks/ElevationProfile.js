import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { formatElevation } from '../../utils/distances';
import { fitProfile } from '../../utils/trackDrawing';
import { AppText } from '../common/AppText';

const BOX = { width: 320, height: 64, margin: 8 };

export function ElevationProfile({ profile }) {
    const { colors } = useAppTheme();
    const { line, area, lowest, highest } = fitProfile(profile, BOX);
    return (
        <View style={styles.profile}>
            <View aria-hidden style={styles.chart}>
                <Svg width="100%" height="100%" viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
                    <Path d={area} fill={colors.tint} />
                    <Path
                        d={line}
                        fill="none"
                        stroke={colors.brand}
                        strokeWidth={2}
                        strokeLinejoin="round"
                    />
                </Svg>
            </View>
            <AppText variant="caption" tone="quiet">
                Elevation from {formatElevation(lowest)} to {formatElevation(highest)}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    profile: { gap: spacing.xs },
    chart: { aspectRatio: BOX.width / BOX.height },
});
