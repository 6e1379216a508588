import { choosePhotos } from '../../services/device/photoLibrary';
import { adoptPhoto } from '../../services/pickedPhotos';
import { plural } from '../../utils/words';
import { useToast } from '../useToast';

/** Gives `pick({ limit, square })`, which resolves to the values for a form: none if cancelled. */
export function usePickPhotos() {
    const toast = useToast();

    return async (options) => {
        try {
            const uris = await choosePhotos(options);
            const extra = uris.length - options.limit;
            if (extra > 0) toast(`There was no room for ${plural(extra, 'photo')}`);
            return uris.slice(0, options.limit).map(adoptPhoto);
        } catch {
            toast("That couldn't be opened as a photo. Choose another.");
            return [];
        }
    };
}
