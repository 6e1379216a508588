import { noop } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { accountStorage } from '../../services/accountStorage';
import { discardPhotos } from '../../services/pickedPhotos';

/**
 * The unposted form that the device keeps, one for each group and one for none. `values` is what was
 * there on opening: undefined until read, and null where there was nothing.
 */
export function useActivityDraft(groupId) {
    const key = `activityDraft.${groupId ?? 'own'}`;
    const [values, setValues] = useState();

    useEffect(() => {
        accountStorage
            .getItem(key)
            .then(JSON.parse)
            .then(setValues, () => setValues(null));
    }, [key]);

    // Storage that fails loses only the copy: the form still holds everything.
    return useMemo(() => {
        const remove = () => accountStorage.removeItem(key).catch(noop);
        return {
            values,
            keep: (latest) => accountStorage.setItem(key, JSON.stringify(latest)).catch(noop),
            remove,
            async startOver() {
                await remove();
                discardPhotos(values.photoUrls);
                setValues(null);
            },
        };
    }, [key, values]);
}
