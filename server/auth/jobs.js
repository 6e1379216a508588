import { removeIdleSessions } from './sessions.js';

export async function authJobs(app) {
    app.schedule('remove_idle_sessions', '20 3 * * *', removeIdleSessions);
}
