import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';
import { createStreetCanvas } from './map/StreetCanvas';

/** Mapbox on a phone that has a token, and the stand-in everywhere else. */
export function chooseMapCanvas({ apiUrl, mapboxToken }) {
    if (Platform.OS !== 'web' && mapboxToken) {
        // Imported on demand, because Mapbox neither bundles for a browser nor loads in one.
        const Canvas = lazy(async () => {
            const { createMapboxCanvas } = await import('../src/components/map/MapboxCanvas');
            return { default: createMapboxCanvas(mapboxToken) };
        });
        return function LazyMapboxCanvas(props) {
            return (
                <Suspense>
                    <Canvas {...props} />
                </Suspense>
            );
        };
    }
    return createStreetCanvas(apiUrl);
}
