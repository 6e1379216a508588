import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { tokenStore } from '../../../src/services/device/tokenStore';

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
    getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
    setItemAsync: async (key, value) => mockKeychain.set(key, value),
    deleteItemAsync: async (key) => mockKeychain.delete(key),
}));

beforeEach(() => tokenStore.write('secret'));

test('keeps the token in the keychain and nowhere else', async () => {
    expect(await tokenStore.read()).toBe('secret');
    const plain = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(plain)).not.toContain('secret');
});

test('clearing empties the keychain', async () => {
    await tokenStore.clear();
    expect(await tokenStore.read()).toBeNull();
    expect(mockKeychain.size).toBe(0);
});

test('a token that outlived a reinstall means signed out', async () => {
    await AsyncStorage.clear();
    expect(await tokenStore.read()).toBeNull();
});

test('a token that cannot be decrypted after a restore means signed out', async () => {
    SecureStore.getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'));
    expect(await tokenStore.read()).toBeNull();
});
