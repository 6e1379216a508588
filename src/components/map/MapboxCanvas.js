import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useState } from 'react';
import { MapboxView } from './MapboxView';

/**
 * The real `MapCanvas` part. Importing Mapbox without its native code throws, so only an entry
 * point imports this file.
 */
export function createMapboxCanvas(accessToken) {
    let setUp;

    async function setUpMapbox() {
        if (!accessToken) throw new Error('No Mapbox access token is set.');
        await setAccessToken(accessToken);
        setTelemetryEnabled(false);
    }

    return function MapboxCanvas(props) {
        const [ready, setReady] = useState(false);
        const fail = useEffectEvent(props.onFail);

        useEffect(() => {
            setUp ??= setUpMapbox();
            setUp.then(
                () => setReady(true),
                () => fail(),
            );
        }, []);

        // Android crashes if a map is drawn before the token is in place.
        return ready ? <MapboxView {...props} /> : null;
    };
}
