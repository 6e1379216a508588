import { useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ShowToastContext, ToastContext } from '../../hooks/useToast';
import { ToastHost } from './ToastHost';

const READING_MS = 4000;
const ACTING_MS = 8000;

/** Lets its children show one brief message at a time with `useToast`. */
export function ToastProvider({ children }) {
    const [toast, setToast] = useState(null);

    const show = useCallback((message, { action } = {}) => {
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ message, action, dismiss: () => setToast(null) });
    }, []);

    useEffect(() => {
        if (!toast) return undefined;
        const timer = setTimeout(toast.dismiss, toast.action ? ACTING_MS : READING_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ShowToastContext value={show}>
            <ToastContext value={toast}>
                {children}
                <ToastHost />
            </ToastContext>
        </ShowToastContext>
    );
}
