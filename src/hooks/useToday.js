import { startOfToday } from 'date-fns/startOfToday';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const CHECK_EVERY_MS = 60_000;

function subscribe(listener) {
    const timer = setInterval(listener, CHECK_EVERY_MS);
    const subscription = AppState.addEventListener('change', listener);
    return () => {
        clearInterval(timer);
        subscription.remove();
    };
}

/** The start of today in milliseconds. It moves on at midnight, so that "Today" stays true. */
export function useToday() {
    return useSyncExternalStore(subscribe, () => startOfToday().getTime());
}
