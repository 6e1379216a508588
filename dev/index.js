import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { tokenStore } from '../src/services/device/tokenStore';
import { ChooserHost, chooserSignIn } from './accounts/ChooserHost';
import { apiUrl } from './apiUrl';
import { browserTokenStore } from './browserTokenStore';
import { demoLocator } from './demoLocator';
import { createStreetCanvas } from './map/StreetCanvas';

function chooseMapCanvas() {
    const token = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
    if (Platform.OS !== 'web' && token) {
        // Loaded late, because importing Mapbox without its native code throws.
        return require('../src/components/map/MapboxCanvas').createMapboxCanvas(token);
    }
    return createStreetCanvas(apiUrl);
}

const parts = {
    googleSignIn: chooserSignIn,
    tokenStore: Platform.OS === 'web' ? browserTokenStore : tokenStore,
    locator: demoLocator,
    MapCanvas: chooseMapCanvas(),
    WebSocket,
    httpAdapter: 'xhr',
};

function DevTurnout() {
    return (
        <>
            <App apiUrl={apiUrl} parts={parts} />
            <ChooserHost />
        </>
    );
}

registerRootComponent(DevTurnout);
