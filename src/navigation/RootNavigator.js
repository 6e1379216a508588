import { NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';
import { DialogProvider } from '../components/common/DialogProvider';
import { useAppTheme } from '../hooks/useAppTheme';
import { useSession } from '../hooks/useSession';
import { CrashBoundary } from './CrashBoundary';
import { LINKING } from './linking';
import { OnboardingNavigator } from './OnboardingNavigator';
import { SignedInNavigator } from './SignedInNavigator';
import { useWaitingLink } from './useWaitingLink';

const DOCUMENT_TITLE = { enabled: false };

export function RootNavigator() {
    const { navigation } = useAppTheme();
    const { status } = useSession();
    const signedIn = status === 'signedIn';
    const link = useWaitingLink(signedIn);

    // Signing out forgets the link, so that the next person starts at the Feed.
    useEffect(() => (signedIn ? link.forget : undefined), [signedIn, link]);

    if (status === 'starting') return null;

    // Signing in starts a new container, which opens the waiting link as if it had launched the app.
    return (
        <CrashBoundary onRestart={link.forget}>
            <NavigationContainer
                key={signedIn}
                theme={navigation}
                linking={signedIn ? { ...LINKING, getInitialURL: link.read } : undefined}
                documentTitle={DOCUMENT_TITLE}
                onReady={SplashScreen.hide}
            >
                <DialogProvider>
                    {signedIn ? <SignedInNavigator /> : <OnboardingNavigator status={status} />}
                </DialogProvider>
            </NavigationContainer>
        </CrashBoundary>
    );
}
