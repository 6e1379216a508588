import { newRow, sql } from '../database/sql.js';
import { found } from '../http/errors.js';

export function savePhoto(tx, viewer, { image, thumbnail }) {
    return tx.one(sql`
        insert into photos ${newRow({ ownerId: viewer.id, image, thumbnail, createdAt: tx.now() })}
        returning photo_url(id) as url`);
}

const CONTENTS = { full: sql`p.image`, thumb: sql`p.thumbnail`, none: sql`null` };

/** A photo's `full` or `thumb` bytes, or `none` to ask only whether it is still there. */
export async function readPhoto(db, photoId, contents) {
    const { bytes } = found(
        await db.one(sql`
            select ${CONTENTS[contents]} as bytes
            from photos p join users owner on owner.id = p.owner_id
            where p.id = ${photoId}
                and owner.deletion_requested_at is null and owner.suspended_at is null
                and (owner.photo_id = p.id or (
                    select bool_and(a.taken_down)
                    from activity_photos attached join activities a on a.id = attached.activity_id
                    where attached.photo_id = p.id
                ) is not true)`),
    );
    return bytes;
}
