import { createContext, useContext } from 'react';

export const AppearanceContext = createContext(null);

/** @returns {{ appearance: 'light' | 'dark' | 'system', setAppearance: Function }} */
export function useAppearance() {
    return useContext(AppearanceContext);
}
