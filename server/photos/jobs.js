import { removeAbandonedUploads } from './removal.js';

export async function photoJobs(app) {
    app.schedule('remove_abandoned_uploads', '23 * * * *', removeAbandonedUploads);
}
