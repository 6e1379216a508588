import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { tokenStore } from '../src/services/device/tokenStore';
import { ChooserHost, chooserSignIn } from './accounts/ChooserHost';
import { apiUrl } from './apiUrl';
import { browserTokenStore } from './browserTokenStore';
import { chooseMapCanvas } from './chooseMapCanvas';
import { demoLocator } from './demoLocator';

const parts = {
    googleSignIn: chooserSignIn,
    tokenStore: Platform.OS === 'web' ? browserTokenStore : tokenStore,
    locator: demoLocator,
    MapCanvas: chooseMapCanvas({ apiUrl, mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN }),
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
