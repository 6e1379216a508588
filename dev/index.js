import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { App } from '../App';
import { tokenStore } from '../src/services/device/tokenStore';
import { ChooserHost, chooserSignIn } from './accounts/ChooserHost';
import { apiUrl } from './apiUrl';
import { browserReminders } from './browserReminders';
import { browserTokenStore } from './browserTokenStore';
import { chooseMapCanvas } from './chooseMapCanvas';
import { demoLocator } from './demoLocator';
import { BannerHost, showBanner } from './push/BannerHost';
import { LocalPushChannel } from './push/LocalPushChannel';

const pushChannel = new LocalPushChannel(showBanner);

const parts = {
    googleSignIn: chooserSignIn,
    tokenStore: Platform.OS === 'web' ? browserTokenStore : tokenStore,
    locator: demoLocator,
    MapCanvas: chooseMapCanvas({ apiUrl, mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN }),
    // Loaded only on a phone, because expo-notifications warns as it loads in a browser.
    reminders:
        Platform.OS === 'web'
            ? browserReminders
            : require('../src/services/device/reminders').reminders,
    pushChannel: globalThis.TURNOUT_NO_PUSH ? undefined : pushChannel,
    WebSocket: pushChannel.overhearing(WebSocket),
    httpAdapter: 'xhr',
};

function DevTurnout() {
    return (
        <>
            <App apiUrl={apiUrl} parts={parts} />
            <ChooserHost />
            <BannerHost />
        </>
    );
}

registerRootComponent(DevTurnout);
