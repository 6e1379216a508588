import { createContext, useContext } from 'react';

export const OriginContext = createContext(null);

/**
 * The point that distances are measured from: the device's position, or else the home area.
 * `status` is 'locating' and then the locator's. `ask()` may prompt, and resolves to its answer.
 * @returns {{ point: object, source: 'device'|'home', status: string, ask: Function }}
 */
export function useOrigin() {
    return useContext(OriginContext);
}
