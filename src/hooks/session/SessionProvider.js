import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { connectClient } from '../../services/client';
import { watchNetwork } from '../../services/network';
import { createSessionStore } from '../../services/session';
import { useParts } from '../useParts';
import { SessionContext } from '../useSession';
import { useToast } from '../useToast';

/** Connects to the server, and gives its children the session and that account's query cache. */
export function SessionProvider({ apiUrl, children }) {
    const parts = useParts();
    const toast = useToast();
    const [store] = useState(() =>
        createSessionStore(parts, () => toast('You were signed out. Sign in to continue.')),
    );
    const state = useSyncExternalStore(store.subscribe, store.getState);
    const session = useMemo(() => ({ ...state, ...store.actions }), [state, store]);

    useEffect(() => {
        connectClient({ apiUrl, adapter: parts.httpAdapter });
        return watchNetwork(apiUrl);
    }, [apiUrl, parts.httpAdapter]);

    useEffect(() => {
        store.resume();
        return store.suspend;
    }, [store]);

    return (
        <QueryClientProvider client={state.queryClient}>
            <SessionContext value={session}>{children}</SessionContext>
        </QueryClientProvider>
    );
}
