import { accessAsInsider } from '../activities/insiders.js';
import { newRow, sql } from '../database/sql.js';
import { found, invalid } from '../http/errors.js';
import { KEPT_DAYS } from '../privacy/retention.js';
import { daysAgo } from '../time.js';
import { computeElevationProfile, measure, thin } from './measure.js';
import { readGpx } from './readGpx.js';
import { trimEnds } from './trim.js';

// Watches take about this many points, and a phone draws no finer than this.
const STORED_POINTS = 10_000;
const DRAWN_POINTS = 300;
const MAX_SEGMENTS = 1000;

/** A GPX file as it is stored, or a 400 that says what is wrong with it. */
export async function trackFromFile(path) {
    const { segments, isRecording } = await readGpx(path);
    if (segments.length > MAX_SEGMENTS)
        throw invalid({ file: `This GPX file has more than ${MAX_SEGMENTS} segments` });
    const figures = measure(segments);
    if (figures.distanceM === 0)
        throw invalid({ file: 'This GPX file holds no route or track to follow' });
    return { ...figures, isRecording, segments: JSON.stringify(thin(segments, STORED_POINTS)) };
}

export function saveTrack(tx, viewer, track) {
    return tx.one(sql`
        insert into tracks ${newRow({ ...track, ownerId: viewer.id, createdAt: tx.now() })}
        returning id`);
}

/** The viewer's own upload, as others would get it with the pin there. */
export async function previewTrack(db, viewer, trackId, pin) {
    const track = await db.one(
        sql`select * from tracks where id = ${trackId} and owner_id = ${viewer.id}`,
    );
    return trimEnds(found(track), pin);
}

/** An activity's track, with the activity's `title`. */
export async function readTrack(db, viewer, activityId) {
    const activity = await accessAsInsider(db, viewer, activityId);
    const track = await db.one(sql`
        select t.* from tracks t join users owner on owner.id = t.owner_id
        where t.id = ${activity.routeId} and owner.listed`);
    // Again, since the pin may have moved away from an end that was kept.
    return { ...trimEnds(found(track), activity), title: activity.title };
}

/** A track as the `track` schema declares it. */
export function forDrawing({ segments, ...track }) {
    return {
        ...track,
        outline: thin(segments, DRAWN_POINTS).map((line) => line.map(({ lat, lng }) => [lat, lng])),
        profile: thin([computeElevationProfile(segments)], DRAWN_POINTS)[0],
    };
}

export async function removeUnattachedTracks(db) {
    await db.run(sql`
        delete from tracks
        where created_at < ${daysAgo(db, KEPT_DAYS.unattachedTrack)}
            and not exists (select from activities where route_id = tracks.id)`);
}
