import { useEffect } from 'react';
import { queryKeys } from '../../services/queryKeys';
import { openSocket } from '../../services/socket';
import { KEYS_OF_SIGHT } from '../people/peopleKeys';
import { useForeground } from '../useForeground';
import { useOnline } from '../useOnline';
import { useParts } from '../useParts';
import { useSession } from '../useSession';
import { keysChangedBy } from './notificationKeys';
import { useRefreshSoon } from './useRefreshSoon';

// Every phone is told to resync at once, just as the database comes back.
const RESYNC_SPREAD_MS = 3000;

/** Keeps the screens up to date from the socket, while the app is open and online. */
export function useLiveEvents() {
    const { WebSocket } = useParts();
    const { token } = useSession();
    const inForeground = useForeground();
    const online = useOnline();
    const refreshSoon = useRefreshSoon();

    useEffect(() => {
        if (!inForeground || !online) return undefined;
        return openSocket({
            WebSocket,
            token,
            // Coming to the foreground or online has refetched the rest already.
            onOpen: (again) => refreshSoon(again ? KEYS_OF_SIGHT : [queryKeys.notifications]),
            onEvent(event) {
                if (event.type !== 'resync') refreshSoon(keysChangedBy(event));
                else refreshSoon(KEYS_OF_SIGHT, Math.random() * RESYNC_SPREAD_MS);
            },
            // The 401 that this earns returns the app to Sign in.
            onSessionEnded: () => refreshSoon([queryKeys.me]),
        });
    }, [WebSocket, token, inForeground, online, refreshSoon]);
}
