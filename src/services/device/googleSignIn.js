import { applicationId } from 'expo-application';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import { Platform } from 'react-native';

const GOOGLE = {
    authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
    tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

/**
 * Google sign-in in the system browser, by authorization code with PKCE.
 * @param {{ ios: string, android: string }} clientIds Google gives each platform its own.
 */
export function createGoogleSignIn(clientIds) {
    const clientId = clientIds[Platform.OS];
    const redirectUri = `${applicationId}:/oauthredirect`;

    async function requestIdToken() {
        if (!clientId) throw new Error(`No Google client id is set for ${Platform.OS}.`);

        const request = new AuthRequest({
            clientId,
            redirectUri,
            scopes: ['openid', 'profile'],
            prompt: Prompt.SelectAccount,
        });
        const result = await request.promptAsync(GOOGLE);
        if (result.type === 'error' && result.error.code !== 'access_denied') throw result.error;
        // The person closed the browser, or said no on Google's page.
        if (result.type !== 'success') return null;

        const { idToken } = await exchangeCodeAsync(
            {
                clientId,
                redirectUri,
                code: result.params.code,
                extraParams: { code_verifier: request.codeVerifier },
            },
            GOOGLE,
        );
        if (!idToken) throw new Error('Google sent no ID token.');
        return idToken;
    }

    return { requestIdToken };
}
