import { createContext, useContext } from 'react';

export const ReduceMotionContext = createContext(false);

/** Returns whether the device's Reduce Motion accessibility setting is enabled. */
export function useReduceMotion() {
    return useContext(ReduceMotionContext);
}
