import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { formatCoordinates } from '../../utils/mapGeometry';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PillButton } from '../common/PillButton';

export function CoordinatesCard({ point, approximate, onRetry }) {
    return (
        <View style={styles.card}>
            <Icon name="location-outline" size={28} tone="brand" />
            {point && (
                <AppText variant="strong" center selectable>
                    {approximate ? `Near ${formatCoordinates(point, 2)}` : formatCoordinates(point)}
                </AppText>
            )}
            <AppText variant="small" tone="quiet" center>
                {"The map couldn't load."}
            </AppText>
            <PillButton small variant="outlined" label="Reload map" onPress={onRetry} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        padding: spacing.md,
    },
});
