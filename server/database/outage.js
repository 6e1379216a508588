// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
// 25P03 ends a transaction that stalled.
const OUTAGE_STATES = /^((08|53|57)...|25P03)$/;
const NETWORK_CODES = new Set([
    'ECONNREFUSED',
    'ECONNRESET',
    'EPIPE',
    'ETIMEDOUT',
    'EHOSTUNREACH',
    'ENETUNREACH',
    'ENOTFOUND',
    'EAI_AGAIN',
]);
// pg gives its own connection errors no code.
const DRIVER_MESSAGES =
    /^(Connection terminated|Query read timeout|timeout exceeded when trying to connect|Client has encountered a connection error)/;

/** Whether an error means that the database is unreachable or overloaded, not that a query is wrong. */
export function isOutage({ code, message }) {
    return OUTAGE_STATES.test(code) || NETWORK_CODES.has(code) || DRIVER_MESSAGES.test(message);
}
