import { CLOSE_CODES, MAX_SOCKETS_PER_PERSON } from '@turnout/rules/realtime.js';

// Beyond what the kernel holds for it. A reader that far behind refetches when it reconnects.
const MAX_BACKLOG_BYTES = 16 * 1024;

function send({ socket }, text) {
    if (socket.bufferedAmount > MAX_BACKLOG_BYTES) socket.terminate();
    else socket.send(text);
}

/** This instance's open sockets, by person. */
export function createHub() {
    const byPerson = new Map();
    const connectionsOf = (userId) => byPerson.get(userId) ?? [];
    const everyConnection = () => [...byPerson.values()].flat();

    function forget(connection) {
        const others = connectionsOf(connection.userId).filter((each) => each !== connection);
        if (others.length > 0) byPerson.set(connection.userId, others);
        else byPerson.delete(connection.userId);
    }

    function close(connections, code) {
        for (const connection of connections) {
            forget(connection);
            connection.socket.close(code);
        }
    }

    return {
        add(socket, { userId, sessionId }) {
            const connection = { socket, userId, sessionId, answeredPing: true };
            socket.on('pong', () => (connection.answeredPing = true));
            socket.on('close', () => forget(connection));
            byPerson.set(userId, [connection, ...connectionsOf(userId)]);
            // The oldest give way, since they are the likeliest to be dead already.
            close(connectionsOf(userId).slice(MAX_SOCKETS_PER_PERSON), CLOSE_CODES.tooManySockets);
        },

        deliver({ frame, deliveries }) {
            for (const [userId, id = frame.id] of deliveries) {
                for (const connection of connectionsOf(userId)) {
                    send(connection, JSON.stringify({ ...frame, id }));
                }
            }
        },

        broadcast(frame) {
            const text = JSON.stringify(frame);
            for (const connection of everyConnection()) send(connection, text);
        },

        /** Drops the sockets that ignored the last ping, and pings the rest. */
        ping() {
            for (const connection of everyConnection()) {
                if (connection.answeredPing) connection.socket.ping();
                else connection.socket.terminate();
                connection.answeredPing = false;
            }
        },

        sessions: () => everyConnection().map(({ userId, sessionId }) => ({ userId, sessionId })),

        signOut({ userId, sessionId }) {
            const ended = connectionsOf(userId).filter(
                (connection) => !sessionId || connection.sessionId === sessionId,
            );
            close(ended, CLOSE_CODES.sessionEnded);
        },

        closeAll: () => close(everyConnection(), CLOSE_CODES.serverStopping),
    };
}
