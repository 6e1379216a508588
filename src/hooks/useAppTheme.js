import { useTheme } from 'react-native-paper';

/** @returns {{ colors: object, dark: boolean, navigation: object }} The theme now in use. */
export function useAppTheme() {
    return useTheme();
}
