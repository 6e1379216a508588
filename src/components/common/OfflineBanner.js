import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useOnline } from '../../hooks/useOnline';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** A thin bar that shows only while the device is offline. */
export function OfflineBanner() {
    const { colors } = useAppTheme();
    const online = useOnline();
    if (online) return null;
    return (
        <View
            role="status"
            aria-live="polite"
            style={[styles.banner, { backgroundColor: colors.warningTint }]}
        >
            <Icon name="cloud-offline-outline" size={16} tone="warning" />
            <AppText variant="label" tone="warning">
                Offline
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        padding: 6,
    },
});
