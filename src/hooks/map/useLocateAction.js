import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { LOCATION_PROBLEMS } from '../../constants/map';
import { useToast } from '../useToast';

const OPEN_SETTINGS = { label: 'Settings', onPress: () => Linking.openSettings() };

/**
 * Backs a button that asks for the device's position, and says why when there is none.
 * @param {Function} request Resolves to a locator's answer.
 * @param {Function} [onFound] Gets the point.
 */
export function useLocateAction(request, onFound) {
    const toast = useToast();
    const [isLocating, setLocating] = useState(false);

    async function locate() {
        setLocating(true);
        const { status, point } = await request();
        setLocating(false);
        if (point) {
            onFound?.(point);
            return;
        }
        const settingsHelp = status === 'denied' && Platform.OS !== 'web';
        toast(LOCATION_PROBLEMS[status], { action: settingsHelp ? OPEN_SETTINGS : undefined });
    }

    return { locate, isLocating };
}
