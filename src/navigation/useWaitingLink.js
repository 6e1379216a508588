import { useEffect, useRef } from 'react';
import { Linking } from 'react-native';
import { LINK_PREFIX } from './linking';

/**
 * Holds on to a link that arrives before anyone is signed in.
 * @returns {() => string | null | Promise<string | null>} The link that the signed-in app opens with.
 */
export function useWaitingLink(signedIn) {
    const readLink = useRef(() => Linking.getInitialURL());

    useEffect(() => {
        if (signedIn) {
            // The next person starts at the Feed.
            return () => {
                readLink.current = () => null;
            };
        }
        const subscription = Linking.addEventListener('url', ({ url }) => {
            // Google's redirect arrives here too, under another scheme.
            if (url.startsWith(LINK_PREFIX)) readLink.current = () => url;
        });
        return () => subscription.remove();
    }, [signedIn]);

    return () => readLink.current();
}
