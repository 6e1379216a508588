import { LINK_PREFIX } from '@turnout/rules/links.js';
import { useEffect, useMemo, useRef } from 'react';
import { Linking } from 'react-native';

/** Holds the link that launched the app, or the last to arrive before anyone was signed in. */
export function useWaitingLink(signedIn) {
    const latest = useRef();

    useEffect(() => {
        if (signedIn) return undefined;
        const subscription = Linking.addEventListener('url', ({ url }) => {
            // Google's redirect arrives here too, under another scheme.
            if (url.startsWith(LINK_PREFIX)) latest.current = url;
        });
        return () => subscription.remove();
    }, [signedIn]);

    return useMemo(
        () => ({
            read: () => (latest.current === undefined ? Linking.getInitialURL() : latest.current),
            forget() {
                latest.current = null;
            },
        }),
        [],
    );
}
