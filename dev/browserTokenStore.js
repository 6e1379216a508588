export const TOKEN_KEY = 'turnout.dev.token';

/** Stands in for SecureStore, which a browser lacks. */
export const browserTokenStore = {
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (token) => localStorage.setItem(TOKEN_KEY, token),
    clear: async () => localStorage.removeItem(TOKEN_KEY),
};
