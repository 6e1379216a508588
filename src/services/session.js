import { noop, QueryObserver } from '@tanstack/react-query';
import { meQuery } from './account';
import { openAccountStorage, wipeAccountStorage } from './accountStorage';
import { createSession, revokeSession } from './auth';
import { setCredentials } from './client';
import { forgetSharedFiles } from './device/files';
import { discardAllPhotos } from './pickedPhotos';
import { createQueryClient } from './queryClient';
import { restoreAndKeepSaved } from './savedCache';

const nobody = (status) => ({ status, token: null, me: null, queryClient: createQueryClient() });

function statusOf(me) {
    if (!me) return 'connecting';
    return me.isNew ? 'settingUp' : 'signedIn';
}

/**
 * Who is signed in on this device, as a store to subscribe to. Each sign-in gets a query client of
 * its own, so that an answer which arrives late can never land in the next account's cache.
 * @param {() => void} onExpired Hears that the server, not the person, ended the session.
 */
export function createSessionStore({ googleSignIn, tokenStore, reminders }, onExpired) {
    const listeners = new Set();
    let state = nobody('starting');
    let closeCache = noop;

    function publish(next) {
        state = next;
        listeners.forEach((listener) => listener());
    }

    function onRefused() {
        endSession();
        onExpired();
    }

    async function begin({ token, me }) {
        const queryClient = createQueryClient();
        openAccountStorage();
        const stopSaving = await restoreAndKeepSaved(queryClient);
        if (me) queryClient.setQueryData(meQuery.queryKey, me);
        setCredentials({ token, onRefused });

        const account = new QueryObserver(queryClient, {
            ...meQuery,
            refetchOnMount: !me,
            notifyOnChangeProps: ['data'],
        });
        const show = ({ data }) =>
            publish({ status: statusOf(data), token, me: data, queryClient });
        const stopObserving = account.subscribe(show);
        closeCache = () => {
            stopObserving();
            stopSaving();
            queryClient.clear();
        };
        show(account.getCurrentResult());
    }

    /** Stops using the account, and leaves it on the device for `resume` to find. */
    function suspend() {
        setCredentials(null);
        closeCache();
    }

    /** Forgets the account on this device, without telling the server. */
    async function endSession() {
        suspend();
        publish(nobody('signedOut'));
        await Promise.allSettled([
            tokenStore.clear(),
            reminders.clear(),
            wipeAccountStorage(),
            discardAllPhotos(),
            forgetSharedFiles(),
        ]);
    }

    async function resume() {
        const token = await tokenStore.read();
        await (token ? begin({ token }) : endSession());
    }

    /** Does nothing when the person cancels. On failure it throws, and nothing is stored. */
    async function signIn() {
        const idToken = await googleSignIn.requestIdToken();
        if (!idToken) return;
        const session = await createSession(idToken);
        await wipeAccountStorage();
        await tokenStore.write(session.token);
        await begin(session);
    }

    function signOut() {
        // Signing out works offline too. A token that could not be revoked expires unused.
        revokeSession().catch(noop);
        return endSession();
    }

    return {
        resume,
        suspend,
        actions: { signIn, signOut, endSession },
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
}
