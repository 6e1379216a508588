import { createContext, use } from 'react';

export const SessionContext = createContext(null);

/**
 * `{ status, token, me, signIn, signOut, endSession }`. The status is 'starting', 'signedOut',
 * 'connecting' (a token, but no account read yet), 'settingUp' or 'signedIn'. `endSession` only
 * clears the device, for when the server has already ended the session.
 */
export function useSession() {
    return use(SessionContext);
}
