import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { usePhotoUpload } from '../../hooks/photos/usePhotoUpload';
import { usePickPhotos } from '../../hooks/photos/usePickPhotos';
import { discardPhotos } from '../../services/pickedPhotos';
import { Avatar } from '../common/Avatar';
import { FieldFrame } from '../common/FieldFrame';
import { PillButton } from '../common/PillButton';
import { PillRow } from '../common/PillRow';
import { UploadOverlay } from './UploadOverlay';

/** A profile photo, as a string or null. Save the form through `withUploadedPhotos`. */
export function AvatarField({ control, name }) {
    const { field, fieldState } = useController({ control, name });
    const photo = field.value;
    const upload = usePhotoUpload(photo);
    const pick = usePickPhotos();

    function replaceWith(next) {
        field.onChange(next);
        if (photo) discardPhotos([photo]);
    }

    async function choose() {
        const [picked] = await pick({ limit: 1, square: true });
        if (picked) replaceWith(picked);
    }

    return (
        <FieldFrame
            label="Photo"
            aside="Optional"
            error={(fieldState.error ?? upload.error)?.message}
        >
            <View style={styles.row}>
                <View style={styles.circle}>
                    <Avatar size={80} person={{ photoUrl: upload.uri }} />
                    <UploadOverlay upload={upload} name="photo" />
                </View>
                <PillRow style={styles.pills}>
                    <PillButton
                        small
                        variant="tinted"
                        icon="image-outline"
                        label={photo ? 'Change photo' : 'Add a photo'}
                        onPress={choose}
                    />
                    {photo && (
                        <PillButton
                            small
                            variant="text"
                            label="Remove photo"
                            onPress={() => replaceWith(null)}
                        />
                    )}
                </PillRow>
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    circle: { overflow: 'hidden', borderRadius: radius.pill },
    pills: { flex: 1, rowGap: 0 },
});
