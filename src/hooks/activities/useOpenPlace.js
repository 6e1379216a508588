import { openInMaps } from '../../utils/openInMaps';
import { useToast } from '../useToast';

/** Gives a function that shows the meeting point in the phone's maps app. */
export function useOpenPlace(activity) {
    const toast = useToast();
    return () =>
        openInMaps(activity, activity.placeLabel).catch(() =>
            toast('This phone has no maps app to open.'),
        );
}
