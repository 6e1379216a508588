import { createHash } from 'node:crypto';
import { exchangeCodeAsync } from 'expo-auth-session';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { createGoogleSignIn } from '../../../src/services/device/googleSignIn';

jest.mock('expo-application', () => ({ applicationId: 'app.turnout.mobile' }));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-auth-session', () => ({
    ...jest.requireActual('expo-auth-session'),
    exchangeCodeAsync: jest.fn(async () => ({ idToken: 'id-token' })),
}));
jest.mock('expo-crypto', () => {
    const crypto = jest.requireActual('node:crypto');
    return {
        ...jest.requireActual('expo-crypto'),
        getRandomValues: crypto.randomFillSync,
        digestStringAsync: async (_, text, { encoding }) => crypto.hash('sha256', text, encoding),
    };
});

const { requestIdToken } = createGoogleSignIn({ ios: 'ios-client', android: 'android-client' });
const paramsOf = (url) => Object.fromEntries(new URL(url).searchParams);

function redirectWith(params) {
    openAuthSessionAsync.mockImplementationOnce(async (url, redirectUri) => ({
        type: 'success',
        url: `${redirectUri}?${new URLSearchParams({ state: paramsOf(url).state, ...params })}`,
    }));
}

test("exchanges the code with the verifier behind its challenge, as this platform's client", async () => {
    redirectWith({ code: 'one-time' });
    expect(await requestIdToken()).toBe('id-token');

    const [exchange] = exchangeCodeAsync.mock.lastCall;
    const verifier = exchange.extraParams.code_verifier;
    expect(exchange).toMatchObject({
        code: 'one-time',
        clientId: `${Platform.OS}-client`,
        redirectUri: 'app.turnout.mobile:/oauthredirect',
    });
    expect(paramsOf(openAuthSessionAsync.mock.lastCall[0])).toMatchObject({
        response_type: 'code',
        client_id: exchange.clientId,
        redirect_uri: exchange.redirectUri,
        code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    });
});

test.each(['cancel', 'dismiss', 'locked'])('%s is not an error', async (type) => {
    openAuthSessionAsync.mockResolvedValueOnce({ type });
    expect(await requestIdToken()).toBeNull();
});

test("saying no on Google's page is not an error", async () => {
    redirectWith({ error: 'access_denied' });
    expect(await requestIdToken()).toBeNull();
});

test('a redirect that belongs to another request is refused', async () => {
    redirectWith({ code: 'one-time', state: 'another' });
    await expect(requestIdToken()).rejects.toMatchObject({ code: 'state_mismatch' });
    expect(exchangeCodeAsync).not.toHaveBeenCalled();
});

test('a missing client id is named', async () => {
    await expect(createGoogleSignIn({}).requestIdToken()).rejects.toThrow('No Google client id');
});
