// Chromium's own notes on refusals and lost connections, which tests cause on purpose.
const EXPECTED = [
    /^Failed to load resource: (?!.* status of 500)/,
    /^WebSocket connection to .* failed/,
];

function leavesLoopback(address) {
    const { protocol, hostname } = new URL(address);
    return /^(http|ws)s?:$/.test(protocol) && hostname !== '127.0.0.1';
}

/** Adds to `faults` each error, warning and outside request of a browser context. */
export function watchForFaults(context, faults) {
    function checkAddress(connection) {
        if (leavesLoopback(connection.url())) faults.push(`Request to ${connection.url()}`);
    }

    context.on('request', checkAddress);
    context.on('page', (page) => page.on('websocket', checkAddress));
    context.on('weberror', (failure) => faults.push(`Uncaught ${failure.error().stack}`));
    context.on('console', (message) => {
        if (!['error', 'warning'].includes(message.type())) return;
        if (EXPECTED.some((pattern) => pattern.test(message.text()))) return;
        faults.push(`Console ${message.type()}: ${message.text()}`);
    });
}
