import { purgeDeletedAccounts } from './purge.js';

export async function privacyJobs(app) {
    app.schedule('purge_deleted_accounts', '41 * * * *', purgeDeletedAccounts);
}
