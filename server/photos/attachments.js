import { id } from '@turnout/rules/values.js';
import { sql } from '../database/sql.js';
import { invalid } from '../http/errors.js';
import { removeUnattached } from './removal.js';

/**
 * The ids behind photo addresses, in order. Each must be the viewer's own upload or already on
 * the activity `keptFrom`; otherwise a 400 blames `field`.
 */
export async function claimPhotos(tx, viewer, urls, { field, keptFrom = null }) {
    const photoIds = [
        ...new Set(urls.map((url) => id.safeParse(url.split('/photos/').at(-1)).data)),
    ];
    const claimed = await tx.run(sql`
        select from photos
        where id = any(${photoIds}::uuid[]) and (
            owner_id = ${viewer.id}
            or id in (select photo_id from activity_photos where activity_id = ${keptFrom}))
        for key share`);
    if (claimed < photoIds.length) throw invalid({ [field]: 'Upload this photo again' });
    return photoIds;
}

export async function photoUrlsOf(db, activityId) {
    const photos = await db.many(sql`
        select photo_url(photo_id) from activity_photos
        where activity_id = ${activityId} order by position`);
    return photos.map(({ photoUrl }) => photoUrl);
}

/** Makes `photoIds` the photos of each of these activities. One left attached nowhere is removed. */
export async function setActivityPhotos(tx, activityIds, photoIds) {
    const earlier = await tx.many(sql`
        delete from activity_photos where activity_id = any(${activityIds}) returning photo_id`);
    await tx.run(sql`
        insert into activity_photos (activity_id, photo_id, position)
        select activity_id, photo.id, photo.position
        from unnest(${activityIds}::uuid[]) activity_id,
            unnest(${photoIds}::uuid[]) with ordinality photo (id, position)`);
    await removeUnattached(
        tx,
        earlier.map(({ photoId }) => photoId).filter((photoId) => !photoIds.includes(photoId)),
    );
}

/** Sets the viewer's profile photo, or removes it where `url` is null. */
export async function setProfilePhoto(tx, viewer, url) {
    const [photoId = null] = await claimPhotos(tx, viewer, url ? [url] : [], { field: 'photoUrl' });
    const earlier = await tx.one(sql`select photo_id from users where id = ${viewer.id}`);
    await tx.run(sql`update users set photo_id = ${photoId} where id = ${viewer.id}`);
    if (earlier.photoId) await removeUnattached(tx, [earlier.photoId]);
}
