import { removeUnattachedTracks } from './tracks.js';

export default async function trackJobs(app) {
    app.schedule('remove_unattached_tracks', '35 3 * * *', removeUnattachedTracks);
}
