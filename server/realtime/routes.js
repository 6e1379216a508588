import websocket from '@fastify/websocket';
import { HEARTBEAT_MS } from '@turnout/rules/realtime.js';
import { endedAmong } from './endedSessions.js';
import { createHub } from './hub.js';
import { listen } from './listener.js';

// The app sends nothing.
const MAX_FRAME_BYTES = 1024;
const CLOSE_TIMEOUT_MS = 2000;
const HANDSHAKE_TIMEOUT_MS = 6000;

export async function realtimeRoutes(app) {
    const { databaseUrl, heartbeatMs = HEARTBEAT_MS } = app.settings;
    const hub = createHub();
    const closeEnded = async (sessions) =>
        (await endedAmong(app.db, sessions)).forEach(hub.signOut);

    const stopListening = await listen({
        databaseUrl,
        log: app.log,
        onMessage: (message) => (message.close ? hub.signOut(message.close) : hub.deliver(message)),
        async onListening() {
            await app.db.dropIdleConnections();
            await closeEnded(hub.sessions());
            hub.broadcast({ type: 'resync' });
        },
    });
    app.addHook('onClose', stopListening);

    // A ping finds dead phones. Scripts cannot see pings, so the app gets a frame as well.
    const heartbeat = setInterval(() => {
        hub.ping();
        hub.broadcast({ type: 'heartbeat' });
    }, heartbeatMs);

    await app.register(websocket, {
        options: {
            maxPayload: MAX_FRAME_BYTES,
            closeTimeout: CLOSE_TIMEOUT_MS,
            clientTracking: false,
        },
        errorHandler: (error, socket) => socket.terminate(),
        async preClose() {
            clearInterval(heartbeat);
            app.websocketServer.close();
            hub.closeAll();
        },
    });
    // Node stops minding a connection that asks to upgrade, so a refused one would stay open.
    app.server.prependListener('upgrade', (request, connection) =>
        connection.setTimeout(HANDSHAKE_TIMEOUT_MS, connection.destroy),
    );

    app.get(
        '/ws',
        { websocket: true, config: { access: 'socket' }, schema: { summary: 'Live events' } },
        (socket, { viewer }) => {
            const session = { userId: viewer.id, sessionId: viewer.sessionId };
            hub.add(socket, session);
            // A sign-out during the handshake found no socket to close.
            return closeEnded([session]);
        },
    );
}
