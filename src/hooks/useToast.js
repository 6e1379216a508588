import { createContext, useContext } from 'react';

export const ShowToastContext = createContext(null);
export const ToastContext = createContext(null);

/** @returns {(message: string, options?: { action?: { label: string, onPress: Function } }) => void} */
export function useToast() {
    return useContext(ShowToastContext);
}
