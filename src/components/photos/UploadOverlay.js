import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';

/**
 * Covers a photo with its progress, or with Retry after a failure.
 * @param {{ upload: object, name: string }} props `upload` is from `usePhotoUpload`; `name` is spoken.
 */
export function UploadOverlay({ upload: { isSending, progress, error, retry }, name }) {
    const { colors } = useAppTheme();
    if (isSending) {
        const percent = Math.round(progress * 100);
        return (
            <View
                accessible
                role="progressbar"
                aria-label={`Uploading ${name}`}
                aria-valuemin={0}
                aria-valuemax={100}
                aria-valuenow={percent}
                style={[styles.cover, { backgroundColor: colors.scrim }]}
            >
                <ActivityIndicator aria-hidden color={colors.onGradient} />
                <AppText variant="tag" tone="onGradient">{`${percent}%`}</AppText>
            </View>
        );
    }
    if (retry) {
        return (
            <Tappable
                label={`Upload ${name} again`}
                onPress={retry}
                style={[styles.cover, { backgroundColor: colors.scrim }]}
            >
                <Icon name="refresh" size={24} tone="onGradient" />
                <AppText variant="label" tone="onGradient">
                    Retry
                </AppText>
            </Tappable>
        );
    }
    if (!error) return null;
    return (
        <View
            accessible
            role="img"
            aria-label={`Unreadable ${name}`}
            style={[styles.cover, { backgroundColor: colors.errorTint }]}
        >
            <Icon name="image-broken-variant" size={32} tone="error" />
        </View>
    );
}

const styles = StyleSheet.create({
    cover: {
        position: 'absolute',
        inset: 0,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
    },
});
