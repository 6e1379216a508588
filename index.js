import { registerRootComponent } from 'expo';
import { App } from './App';
import { createMapboxCanvas } from './src/components/map/MapboxCanvas';
import { createGoogleSignIn } from './src/services/device/googleSignIn';
import { locator } from './src/services/device/locator';
import { reminders } from './src/services/device/reminders';
import { tokenStore } from './src/services/device/tokenStore';

const apiUrl = process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, '');
if (!apiUrl) throw new Error("Set EXPO_PUBLIC_API_URL to the server's address: see .env.example.");

const parts = {
    googleSignIn: createGoogleSignIn({
        ios: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID,
        android: process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID,
    }),
    tokenStore,
    locator,
    MapCanvas: createMapboxCanvas(process.env.EXPO_PUBLIC_MAPBOX_TOKEN),
    reminders,
    WebSocket,
    httpAdapter: 'xhr',
};

function Turnout() {
    return <App apiUrl={apiUrl} parts={parts} />;
}

registerRootComponent(Turnout);
