const ADDRESS_BAR = {
    read: () => window.location.href,
    forget: () => window.history.replaceState(null, '', '/'),
};

/** In a browser a link waits in the address bar. */
export function useWaitingLink() {
    return ADDRESS_BAR;
}
