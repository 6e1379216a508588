import { completeFinished } from './complete.js';

export default async function activityJobs(app) {
    app.schedule('complete_activities', '*/15 * * * *', completeFinished);
}
