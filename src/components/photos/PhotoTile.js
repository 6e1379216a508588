import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { usePhotoUpload } from '../../hooks/photos/usePhotoUpload';
import { useAppTheme } from '../../hooks/useAppTheme';
import { thumbnailOf } from '../../utils/photos';
import { RoundIconButton } from '../common/RoundIconButton';
import { UploadOverlay } from './UploadOverlay';

/** One photo of a PhotosField. */
export function PhotoTile({ photo, number, onRemove, style }) {
    const { colors } = useAppTheme();
    const upload = usePhotoUpload(photo);
    return (
        <View style={[style, { backgroundColor: colors.field }]}>
            {upload.uri && (
                <Image
                    source={thumbnailOf(upload.uri)}
                    accessibilityLabel={`Photo ${number}`}
                    style={StyleSheet.absoluteFill}
                />
            )}
            <UploadOverlay upload={upload} name={`photo ${number}`} />
            <RoundIconButton
                icon="close"
                variant="onPhoto"
                label={`Remove photo ${number}`}
                onPress={onRemove}
                style={styles.remove}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    remove: { position: 'absolute', top: 4, right: 4 },
});
