import AsyncStorage from '@react-native-async-storage/async-storage';

const PREFIX = 'turnout.account.';

let isOpen = false;

/** AsyncStorage for what belongs to the signed-in account, such as drafts, and goes when it does. */
export const accountStorage = {
    getItem: (key) => AsyncStorage.getItem(PREFIX + key),
    removeItem: (key) => AsyncStorage.removeItem(PREFIX + key),
    async setItem(key, value) {
        // A screen may still save as it closes, after the account has gone.
        if (isOpen) await AsyncStorage.setItem(PREFIX + key, value);
    },
};

export function openAccountStorage() {
    isOpen = true;
}

/** Removes everything, and ignores writes until the storage is opened again. */
export async function wipeAccountStorage() {
    isOpen = false;
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}
