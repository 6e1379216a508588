import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReduceMotionContext } from '../../hooks/useReduceMotion';

/** Reads the asynchronous Reduce Motion setting at startup, so it is known when an overlay mounts. */
export function ReduceMotionProvider({ children }) {
    const [isEnabled, setIsEnabled] = useState(false);

    useEffect(() => {
        AccessibilityInfo.isReduceMotionEnabled().then(setIsEnabled);
        const subscription = AccessibilityInfo.addEventListener(
            'reduceMotionChanged',
            setIsEnabled,
        );
        return () => subscription.remove();
    }, []);

    return <ReduceMotionContext value={isEnabled}>{children}</ReduceMotionContext>;
}
