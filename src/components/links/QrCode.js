import { create } from 'qrcode';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

const SIZE = 200;

function drawCode(url) {
    const { size, data } = create(url).modules;
    const squares = Array.from(data, (dark, index) =>
        dark ? `M${index % size} ${Math.floor(index / size)}h1v1h-1z` : '',
    );
    return { viewBox: `0 0 ${size} ${size}`, path: squares.join('') };
}

export function QrCode({ url }) {
    const { colors } = useAppTheme();
    const { viewBox, path } = useMemo(() => drawCode(url), [url]);
    return (
        <View
            accessible
            role="img"
            aria-label="QR code of the link"
            style={[styles.paper, { backgroundColor: colors.codePaper }]}
        >
            <Svg width={SIZE} height={SIZE} viewBox={viewBox}>
                <Path d={path} fill={colors.codeInk} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    // The padding is the blank margin that scanners need.
    paper: { alignSelf: 'center', padding: spacing.xl, borderRadius: radius.card },
});
