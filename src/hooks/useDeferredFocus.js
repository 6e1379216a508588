import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** `useIsFocused`, a moment late, so that a change of tab never waits for the screen to render again. */
export function useDeferredFocus() {
    const navigation = useNavigation();
    const [focused, setFocused] = useState(() => navigation.isFocused());
    useFocusEffect(
        useCallback(() => {
            startTransition(() => setFocused(true));
            return () => startTransition(() => setFocused(false));
        }, []),
    );
    return focused;
}
