import { createContext, use } from 'react';

export const PartsContext = createContext(null);

/** The device parts that the entry point handed to `<App>`. */
export function useParts() {
    return use(PartsContext);
}
