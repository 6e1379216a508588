/** How often the server sends `{ type: 'heartbeat' }`. */
export const HEARTBEAT_MS = 25_000;

export const MAX_SOCKETS_PER_PERSON = 10;

export const CLOSE_CODES = { serverStopping: 1001, sessionEnded: 4401, tooManySockets: 4429 };
