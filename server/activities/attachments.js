import { setPaceGroups } from '../participation/paceGroups.js';
import { claimPhotos, setActivityPhotos } from '../photos/attachments.js';
import { setTrack } from '../tracks/attach.js';

/** Gives these dates the photos, pace groups and route that are given. `editedId` is the date edited. */
export async function setAttachments(tx, viewer, ids, attachments) {
    const { photoUrls, paceGroups, routeId, editedId } = attachments;
    if (photoUrls) {
        const photoIds = await claimPhotos(tx, viewer, photoUrls, {
            field: 'photoUrls',
            keptFrom: editedId,
        });
        await setActivityPhotos(tx, ids, photoIds);
    }
    if (paceGroups) await setPaceGroups(tx, ids, paceGroups, { editedId });
    if (routeId !== undefined) await setTrack(tx, viewer, ids, routeId);
}
