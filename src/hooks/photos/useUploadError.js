import { useSyncExternalStore } from 'react';
import { uploadOf, watchUploads } from '../../services/pickedPhotos';

/** The first failure among these photos' uploads. */
export function useUploadError(photos) {
    return useSyncExternalStore(watchUploads, () =>
        photos.map((photo) => uploadOf(photo)?.error).find(Boolean),
    );
}
