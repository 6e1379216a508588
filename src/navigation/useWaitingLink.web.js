import { useEffect, useRef } from 'react';

/** In a browser the link waits in the address bar. Signing out clears it for the next person. */
export function useWaitingLink(signedIn) {
    const wasSignedIn = useRef(false);

    useEffect(() => {
        if (wasSignedIn.current && !signedIn) window.history.replaceState(null, '', '/');
        wasSignedIn.current = signedIn;
    }, [signedIn]);

    return () => window.location.href;
}
