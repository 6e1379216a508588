import { noticeEndingSeries } from './ending.js';

export async function seriesJobs(app) {
    app.schedule('notice_ending_series', '40 * * * *', noticeEndingSeries);
}
