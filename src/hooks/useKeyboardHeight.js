import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(listener) {
    const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event) =>
        Keyboard.addListener(event, listener),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The height of the on-screen keyboard, or zero while it is closed. */
export function useKeyboardHeight() {
    return useSyncExternalStore(subscribe, () =>
        Keyboard.isVisible() ? Keyboard.metrics().height : 0,
    );
}
