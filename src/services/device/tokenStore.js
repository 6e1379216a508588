import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'turnout.token';
// The iOS keychain outlives an uninstall. This mark does not, so it tells a reinstall apart.
const MARK_KEY = 'turnout.hasToken';
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Keeps the session token in the phone's keychain or keystore. */
export const tokenStore = {
    async read() {
        try {
            const marked = await AsyncStorage.getItem(MARK_KEY);
            return marked ? await SecureStore.getItemAsync(TOKEN_KEY, OPTIONS) : null;
        } catch {
            // Android cannot decrypt a value that was restored from another phone.
            return null;
        }
    },

    async write(token) {
        await SecureStore.setItemAsync(TOKEN_KEY, token, OPTIONS);
        await AsyncStorage.setItem(MARK_KEY, 'true');
    },

    async clear() {
        await Promise.all([
            AsyncStorage.removeItem(MARK_KEY),
            SecureStore.deleteItemAsync(TOKEN_KEY, OPTIONS),
        ]);
    },
};
