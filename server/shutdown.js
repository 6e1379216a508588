const SWEEP_EVERY_MS = 100;
// Inside the ten seconds that a container gets by default.
const DEADLINE_MS = 8000;

/** Closing ends only the connections that are idle then. The rest would linger for a minute. */
export function hangUpOnceDrained(app) {
    app.addHook('preClose', async () => {
        const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_EVERY_MS).unref();
        app.server.once('close', () => clearInterval(sweep));
    });
}

/** Closes the server on Ctrl-C or SIGTERM, and gives up on whatever will not finish. */
export function closeOnSignal(server) {
    async function shutDown() {
        setTimeout(() => {
            server.app.log.warn('Stopped before everything had finished');
            process.exit(1);
        }, DEADLINE_MS).unref();
        await server.close();
    }
    for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, shutDown);
}
