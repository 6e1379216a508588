import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { StreetMap } from './StreetMap';
import { useStreets } from './useStreets';

/** A `MapCanvas` part that needs no token or native code. The dev server at `apiUrl` feeds it. */
export function createStreetCanvas(apiUrl) {
    return function StreetCanvas({ onFail, ...drawing }) {
        const { tiles, failed } = useStreets(apiUrl);
        const [size, setSize] = useState(null);

        useEffect(() => {
            if (failed) onFail();
        }, [failed, onFail]);

        function measure({
            nativeEvent: {
                layout: { width, height },
            },
        }) {
            // A browser gives a covered screen no size.
            if (width > 0 && height > 0) setSize({ width, height });
        }

        // It has a gesture root of its own because Android's modals lie outside the app's.
        return (
            <GestureHandlerRootView onLayout={measure}>
                {size && <StreetMap {...drawing} tiles={tiles} size={size} />}
            </GestureHandlerRootView>
        );
    };
}
