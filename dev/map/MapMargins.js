import { StyleSheet, Text, View } from 'react-native';
import { RoundIconButton } from '../../src/components/common/RoundIconButton';
import { spacing } from '../../src/constants/theme';
import { scaleOf } from './scale';

/** The scale, the data's credit and, given `onZoom`, the zoom buttons. */
export function MapMargins({ view, palette, bottom, onZoom }) {
    const scale = scaleOf(view);
    const print = [styles.print, { color: palette.placeName, backgroundColor: palette.land }];
    return (
        <View style={[styles.margins, { bottom }]}>
            {onZoom && (
                <View style={styles.buttons}>
                    <RoundIconButton
                        variant="raised"
                        icon="add"
                        label="Zoom in"
                        onPress={() => onZoom(1)}
                    />
                    <RoundIconButton
                        variant="raised"
                        icon="remove"
                        label="Zoom out"
                        onPress={() => onZoom(-1)}
                    />
                </View>
            )}
            <View style={styles.foot}>
                <View
                    style={[styles.scale, { width: scale.length, borderColor: palette.placeName }]}
                >
                    <Text allowFontScaling={false} style={print}>
                        {scale.text}
                    </Text>
                </View>
                <Text allowFontScaling={false} style={print}>
                    © OpenStreetMap contributors
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    margins: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
    buttons: { alignSelf: 'flex-end', gap: spacing.sm, marginRight: spacing.md },
    foot: {
        flexDirection: 'row',
        alignItems: 'flex-end',
        justifyContent: 'space-between',
        padding: spacing.sm,
        pointerEvents: 'none',
    },
    scale: { alignItems: 'flex-start', borderBottomWidth: 1.5, paddingBottom: 1 },
    print: { fontSize: 10, paddingHorizontal: spacing.xs, borderRadius: spacing.xs },
});
