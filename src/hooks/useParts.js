import { createContext, use } from 'react';

export const PartsContext = createContext(null);

/** The device parts that the entry point handed to `<App>`, where they are listed. */
export function useParts() {
    return use(PartsContext);
}
