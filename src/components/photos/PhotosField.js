import { ACTIVITY_LIMITS } from '@turnout/rules/activities.js';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../constants/theme';
import { usePickPhotos } from '../../hooks/photos/usePickPhotos';
import { useUploadError } from '../../hooks/photos/useUploadError';
import { useAppTheme } from '../../hooks/useAppTheme';
import { discardPhotos } from '../../services/pickedPhotos';
import { AppText } from '../common/AppText';
import { FieldFrame } from '../common/FieldFrame';
import { Icon } from '../common/Icon';
import { Tappable } from '../common/Tappable';
import { PhotoTile } from './PhotoTile';

const { max } = ACTIVITY_LIMITS.photos;

/** An activity's photos, as an array of strings. Save the form through `withUploadedPhotos`. */
export function PhotosField({ control, name }) {
    const { colors } = useAppTheme();
    const { field, fieldState } = useController({ control, name });
    const photos = field.value;
    const uploadError = useUploadError(photos);
    const pick = usePickPhotos();

    async function add() {
        field.onChange([...photos, ...(await pick({ limit: max - photos.length }))]);
    }

    function remove(photo) {
        field.onChange(photos.filter((other) => other !== photo));
        discardPhotos([photo]);
    }

    return (
        <FieldFrame
            label="Photos"
            aside={`${photos.length}/${max}`}
            hint="The first one is the cover. Location data is removed."
            error={(fieldState.error ?? uploadError)?.message}
        >
            <View style={styles.grid}>
                {photos.map((photo, index) => (
                    <PhotoTile
                        key={photo}
                        photo={photo}
                        number={index + 1}
                        onRemove={() => remove(photo)}
                        style={styles.tile}
                    />
                ))}
                {photos.length < max && (
                    <Tappable
                        onPress={add}
                        style={[
                            styles.tile,
                            styles.add,
                            { backgroundColor: colors.faintTint, borderColor: colors.brand },
                        ]}
                    >
                        <Icon name="images-outline" size={26} tone="brand" />
                        <AppText variant="label" tone="onTint" center>
                            Add photos
                        </AppText>
                    </Tappable>
                )}
            </View>
        </FieldFrame>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
        flexGrow: 1,
        flexBasis: '40%',
        minHeight: 112,
        overflow: 'hidden',
        borderRadius: radius.card,
    },
    add: {
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.xs,
        borderWidth: 1,
        borderStyle: 'dashed',
    },
});
