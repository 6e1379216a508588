import { noop } from '@tanstack/react-query';
import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { addressOf, uploadOf, watchUploads } from '../../services/pickedPhotos';
import { isUploaded } from '../../utils/photos';

/** Uploads a form's photo if it is still on the device, and gives a `uri` that shows it. */
export function usePhotoUpload(photo) {
    const {
        uri,
        url,
        error,
        progress = 0,
    } = useSyncExternalStore(watchUploads, () => uploadOf(photo)) ?? {};
    const start = useCallback(() => {
        if (photo) addressOf(photo).catch(noop);
    }, [photo]);
    useEffect(start, [start]);

    if (!photo || isUploaded(photo)) return { uri: photo };
    return { uri, error, progress, isSending: !url && !error, retry: error && uri ? start : null };
}
