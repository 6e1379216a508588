import { radiansOf } from '@turnout/rules/geo.js';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import mark from '../../assets/splash.png';
import { SPORTS } from '../../constants/sports';
import { radius, shadow } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { Icon } from '../common/Icon';

// Lengths are fractions of the picture's size, and angles are degrees clockwise from the right.
const INNER = 0.58;
const OUTER = 0.9;
const RINGS = [INNER, OUTER, 1.24, 1.6];
const DISCS = [
    { sport: 'run', ring: INNER, angle: 215, width: 0.2 },
    { sport: 'tennis', ring: INNER, angle: 345, width: 0.16 },
    { sport: 'hike', ring: INNER, angle: 112, width: 0.17 },
    { sport: 'cycling', ring: OUTER, angle: 298, width: 0.19 },
    { sport: 'badminton', ring: OUTER, angle: 250, width: 0.12 },
    { sport: 'walk', ring: OUTER, angle: 162, width: 0.14 },
    { sport: 'padel', ring: OUTER, angle: 52, width: 0.15 },
    { sport: 'pickleball', ring: OUTER, angle: 14, width: 0.11 },
];

/** A picture of the sports circling Turnout's pin. It takes up no room, and spills past `size`. */
export function SportsOrbit({ size }) {
    const { colors } = useAppTheme();
    const square = (width) => ({ width: width * size, height: width * size });
    const onRing = (ring, angle) => ({
        transform: [
            { translateX: (Math.cos(radiansOf(angle)) * ring * size) / 2 },
            { translateY: (Math.sin(radiansOf(angle)) * ring * size) / 2 },
        ],
    });
    const white = { backgroundColor: colors.onGradient };

    return (
        <View aria-hidden style={[styles.picture, styles.centred, square(1)]}>
            {RINGS.map((ring) => (
                <View key={ring} style={[styles.circle, styles.ring, white, square(ring)]} />
            ))}
            <Image source={mark} alt="" contentFit="contain" style={square(0.32)} />
            {DISCS.map(({ sport, ring, angle, width }) => (
                <View
                    key={sport}
                    style={[
                        styles.circle,
                        styles.centred,
                        shadow,
                        white,
                        square(width),
                        onRing(ring, angle),
                    ]}
                >
                    <Icon
                        name={SPORTS[sport].icon}
                        color={SPORTS[sport].color}
                        size={width * size * 0.56}
                    />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    picture: { position: 'absolute' },
    centred: { alignItems: 'center', justifyContent: 'center' },
    circle: { position: 'absolute', borderRadius: radius.pill },
    ring: { opacity: 0.06 },
});
