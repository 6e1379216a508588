import { setStringAsync } from 'expo-clipboard';
import { Share } from 'react-native';
import { useToast } from './useToast';

/** Gives `shareText(message)`, which opens the share sheet, or copies where there is none. */
export function useShareText() {
    const toast = useToast();

    return async (message) => {
        try {
            await Share.share({ message });
        } catch (error) {
            // A browser rejects when its sheet is closed.
            if (error.name === 'AbortError') return;
            const copied = await setStringAsync(message);
            toast(copied ? 'Copied. Paste it into a message.' : "Couldn't share this. Try again.");
        }
    };
}
