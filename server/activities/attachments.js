import { setPaceGroups } from '../participation/paceGroups.js';
import { claimPhotos, setActivityPhotos } from '../photos/attachments.js';

/** Gives these dates the photos and pace groups, where given. `editedId` is the date being edited. */
export async function setAttachments(tx, viewer, ids, { photoUrls, paceGroups, editedId }) {
    if (photoUrls) {
        const photoIds = await claimPhotos(tx, viewer, photoUrls, {
            field: 'photoUrls',
            keptFrom: editedId,
        });
        await setActivityPhotos(tx, ids, photoIds);
    }
    if (paceGroups) await setPaceGroups(tx, ids, paceGroups, { editedId });
}
