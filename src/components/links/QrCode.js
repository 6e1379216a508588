import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { radius, spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';

const SIZE = 200;

export function QrCode({ url }) {
    const { colors } = useAppTheme();
    return (
        <View
            accessible
            role="img"
            aria-label="QR code of the link"
            style={[styles.paper, { backgroundColor: colors.codePaper }]}
        >
            <QRCode
                value={url}
                size={SIZE}
                color={colors.codeInk}
                backgroundColor={colors.codePaper}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    // The padding is the blank margin that scanners need.
    paper: { alignSelf: 'center', padding: spacing.xl, borderRadius: radius.card },
});
