import { purgeDeletedAccounts } from './purge.js';

export default async function privacyJobs(app) {
    app.schedule('purge_deleted_accounts', '41 * * * *', purgeDeletedAccounts);
}
