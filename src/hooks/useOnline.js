import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (onChange) => onlineManager.subscribe(onChange);
const isOnline = () => onlineManager.isOnline();

/** Whether the phone has a connection. Not knowing yet counts as online. */
export function useOnline() {
    return useSyncExternalStore(subscribe, isOnline);
}
