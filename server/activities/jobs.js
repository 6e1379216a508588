import { completeFinished } from './complete.js';

export async function activityJobs(app) {
    app.schedule('complete_activities', '*/15 * * * *', completeFinished);
}
