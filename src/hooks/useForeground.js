import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange) => focusManager.subscribe(onChange);
const isFocused = () => focusManager.isFocused();

/** Whether the app is on the screen. */
export function useForeground() {
    return useSyncExternalStore(subscribe, isFocused);
}
