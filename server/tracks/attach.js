import { DISTANCE_SPORTS } from '@turnout/rules/sports.js';
import { sql } from '../database/sql.js';
import { invalid } from '../http/errors.js';
import { trimEnds } from './trim.js';

/** Cuts the ends for good, so that moving the pin can never bring them back. */
async function claimTrack(tx, viewer, trackId, activity) {
    if (!DISTANCE_SPORTS.includes(activity.sport))
        throw invalid({ routeId: 'Routes are for runs, hikes, walks and rides' });
    const track = await tx.one(sql`
        select * from tracks
        where id = ${trackId} and (owner_id = ${viewer.id} or id = ${activity.routeId})
        for no key update`);
    if (!track) throw invalid({ routeId: 'Choose the GPX file again' });

    const { segments, trimmedStart, trimmedEnd } = trimEnds(track, activity);
    await tx.run(sql`
        update tracks
        set segments = ${JSON.stringify(segments)}, trimmed_start = ${trimmedStart},
            trimmed_end = ${trimmedEnd}
        where id = ${trackId}`);
}

/** Gives these dates the viewer's upload, or no track where `trackId` is null. */
export async function setTrack(tx, viewer, activityIds, trackId) {
    if (trackId) {
        const first = await tx.one(sql`select * from activities where id = ${activityIds[0]}`);
        await claimTrack(tx, viewer, trackId, first);
    }
    await tx.run(sql`update activities set route_id = ${trackId} where id = any(${activityIds})`);
}
