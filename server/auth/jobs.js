import { removeIdleSessions } from './sessions.js';

export default async function authJobs(app) {
    app.schedule('remove_idle_sessions', '20 3 * * *', removeIdleSessions);
}
