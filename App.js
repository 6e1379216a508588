import * as SplashScreen from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from './src/components/common/AppearanceProvider';
import { ReduceMotionProvider } from './src/components/common/ReduceMotionProvider';
import { ToastProvider } from './src/components/common/ToastProvider';
import { SessionProvider } from './src/hooks/session/SessionProvider';
import { PartsContext } from './src/hooks/useParts';
import { RootNavigator } from './src/navigation/RootNavigator';

// The splash stays up until the saved session has been read and the first screen is ready.
SplashScreen.preventAutoHideAsync();

/**
 * @param {object} props
 * @param {string} props.apiUrl The server's address.
 * @param {object} props.parts All that touches the device or a vendor; index.js lists the real ones.
 */
export function App({ apiUrl, parts }) {
    return (
        <GestureHandlerRootView>
            <PartsContext value={parts}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <AppearanceProvider>
                        <ReduceMotionProvider>
                            <ToastProvider>
                                <SessionProvider apiUrl={apiUrl}>
                                    <RootNavigator />
                                </SessionProvider>
                            </ToastProvider>
                        </ReduceMotionProvider>
                    </AppearanceProvider>
                </SafeAreaProvider>
            </PartsContext>
        </GestureHandlerRootView>
    );
}
