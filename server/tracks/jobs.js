import { removeUnattachedTracks } from './tracks.js';

export async function trackJobs(app) {
    app.schedule('remove_unattached_tracks', '35 3 * * *', removeUnattachedTracks);
}
