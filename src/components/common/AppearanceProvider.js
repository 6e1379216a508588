import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useMemo, useState } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { DARK_LOOK, LIGHT_LOOK } from '../../constants/theme';
import { AppearanceContext } from '../../hooks/useAppearance';
import { Icon } from './Icon';

const STORAGE_KEY = 'turnout.appearance';
const PAPER_SETTINGS = { icon: ({ name, size, color }) => <Icon {...{ name, size, color }} /> };

/** Gives its children the light or dark theme, and remembers the person's choice on this device. */
export function AppearanceProvider({ children }) {
    const systemScheme = useColorScheme();
    const [appearance, setAppearance] = useState(null);

    useEffect(() => {
        AsyncStorage.getItem(STORAGE_KEY)
            .catch(() => null)
            .then((saved) => setAppearance(saved ?? 'system'));
    }, []);

    // The phone's own dialogs and pickers follow the choice too.
    useEffect(() => {
        if (!appearance || Platform.OS === 'web') return;
        Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
    }, [appearance]);

    const choice = useMemo(
        () => ({
            appearance,
            setAppearance(next) {
                setAppearance(next);
                return AsyncStorage.setItem(STORAGE_KEY, next);
            },
        }),
        [appearance],
    );

    // Drawing before the saved choice is read would flash the wrong theme.
    if (!appearance) return null;

    const scheme = appearance === 'system' ? systemScheme : appearance;
    return (
        <AppearanceContext value={choice}>
            <PaperProvider
                theme={scheme === 'dark' ? DARK_LOOK : LIGHT_LOOK}
                settings={PAPER_SETTINGS}
            >
                {children}
            </PaperProvider>
        </AppearanceContext>
    );
}
