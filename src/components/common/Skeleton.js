import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { animateTo } from '../../utils/motion';
import { Card } from './Card';

/**
 * Pulsing grey shapes that hold the place of what is loading.
 * @param {{ shape?: 'card' | 'row', count?: number }} props
 */
export function Skeleton({ shape = 'card', count = shape === 'card' ? 3 : 6, style }) {
    const { colors } = useAppTheme();
    const [opacity] = useState(() => new Animated.Value(1));

    useEffect(() => {
        const pulse = Animated.loop(
            Animated.sequence([animateTo(opacity, 0.5, 700), animateTo(opacity, 1, 700)]),
        );
        pulse.start();
        return () => pulse.stop();
    }, [opacity]);

    const bone = (width, height) => (
        <View style={[styles.bone, { width, height, backgroundColor: colors.skeleton }]} />
    );
    const person = (
        <View style={styles.row}>
            {bone(44, 44)}
            <View style={styles.lines}>
                {bone('55%', 14)}
                {bone('35%', 12)}
            </View>
        </View>
    );

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label="Loading"
            style={[styles.stack, { opacity }, style]}
        >
            {Array.from({ length: count }, (_, index) =>
                shape === 'card' ? (
                    <Card key={index} style={styles.stack}>
                        {person}
                        {bone('80%', 18)}
                        <View style={styles.row}>
                            {bone('28%', 26)}
                            {bone('22%', 26)}
                            {bone('30%', 26)}
                        </View>
                    </Card>
                ) : (
                    <View key={index}>{person}</View>
                ),
            )}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: spacing.lg },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    lines: { flex: 1, gap: spacing.sm },
    bone: { borderRadius: radius.pill },
});
