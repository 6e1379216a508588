/**
 * The development server's address. `npm run dev` sets the variable. Browser tests set the global
 * before the page loads, because an export has its variables baked in and must suit any port.
 */
export const apiUrl = globalThis.TURNOUT_API_URL ?? process.env.EXPO_PUBLIC_API_URL;
