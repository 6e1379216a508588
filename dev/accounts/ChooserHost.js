import { createRef, useImperativeHandle, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppearanceProvider } from '../../src/components/common/AppearanceProvider';
import { client } from '../../src/services/client';
import { AccountChooser } from './AccountChooser';

const host = createRef();

/** Stands in for Google's prompt. The server checks its ID token as it would Google's. */
export const chooserSignIn = {
    async requestIdToken() {
        const { items } = await client.get('/dev/accounts');
        const subject = await host.current.choose(items);
        return subject && (await client.post('/dev/id-token', { subject })).idToken;
    },
};

/** Shows the chooser over the app while `chooserSignIn` waits for an answer. */
export function ChooserHost() {
    const [request, setRequest] = useState(null);

    useImperativeHandle(host, () => ({
        choose: (accounts) => new Promise((resolve) => setRequest({ accounts, resolve })),
    }));

    function answer(subject) {
        setRequest(null);
        request.resolve(subject);
    }

    if (!request) return null;
    return (
        <SafeAreaProvider style={StyleSheet.absoluteFill}>
            <AppearanceProvider>
                <AccountChooser accounts={request.accounts} onAnswer={answer} />
            </AppearanceProvider>
        </SafeAreaProvider>
    );
}
