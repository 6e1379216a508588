import { client } from './client';
import { queryKeys } from './queryKeys';

/** The query for the signed-in person's own account. */
export const meQuery = { queryKey: queryKeys.me, queryFn: () => client.get('/me') };

/** Sets up or edits the profile, and resolves to the account. */
export function changeProfile(changes) {
    return client.patch('/me', changes);
}
