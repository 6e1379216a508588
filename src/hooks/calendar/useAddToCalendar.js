import { Linking } from 'react-native';
import { ApiError } from '../../services/ApiError';
import { addToCalendar } from '../../services/device/addToCalendar';
import { useToast } from '../useToast';

const OPEN_SETTINGS = { label: 'Settings', onPress: () => Linking.openSettings() };

const OUTCOMES = {
    saved: { message: 'Added to your calendar' },
    downloaded: { message: 'Downloaded. Open the file to add it to your calendar.' },
    denied: { message: 'Allow Turnout to use your calendar first.', action: OPEN_SETTINGS },
};

/** Gives a function that offers one activity to the person's own calendar. */
export function useAddToCalendar() {
    const toast = useToast();
    return async (activity) => {
        try {
            const outcome = OUTCOMES[await addToCalendar(activity)];
            if (outcome) toast(outcome.message, { action: outcome.action });
        } catch (error) {
            toast(error instanceof ApiError ? error.message : "Couldn't open a calendar app.");
        }
    };
}
