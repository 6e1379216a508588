import { PHOTO_LIMITS, PHOTO_QUALITIES } from '@turnout/rules/photos.js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { sizeOf } from './photoFiles';

/**
 * Opens the system's picker, which needs no permission, and gives the chosen files' URIs. Some
 * pickers give more than `limit`.
 */
export async function choosePhotos({ limit, square = false }) {
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: limit > 1,
        selectionLimit: limit,
        ...(square && { allowsEditing: true, aspect: [1, 1] }),
    });
    return assets?.map(({ uri }) => uri) ?? [];
}

async function saveWithinLimit(image) {
    for (const quality of PHOTO_QUALITIES) {
        const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality / 100 });
        if ((await sizeOf(uri)) < PHOTO_LIMITS.bytes) return uri;
    }
    throw new Error('The photo does not compress');
}

/** Draws a photo again as a JPEG within the limits, without its metadata, and gives its URI. */
export async function shrinkPhoto(uri) {
    const context = ImageManipulator.manipulate(uri);
    const images = [];
    try {
        // Measured here, because the picker can report a width of 0.
        images.push(await context.renderAsync());
        const { width, height } = images[0];
        if (Math.max(width, height) > PHOTO_LIMITS.longSide) {
            context.resize({ [width > height ? 'width' : 'height']: PHOTO_LIMITS.longSide });
            images.push(await context.renderAsync());
        }
        return await saveWithinLimit(images.at(-1));
    } finally {
        [context, ...images].forEach((held) => held.release());
    }
}
