import { once } from 'node:events';
import { WebSocket } from 'ws';

const PATIENCE_MS = 20_000;

const socketUrl = (server, token) => `${server.url.replace('http', 'ws')}/ws?token=${token}`;

/**
 * A person's open socket. `frames` holds what has arrived, `next(type)` takes the first frame of a
 * type out of it, waiting if need be, and `closed` resolves to the close code.
 */
export async function openSocket(server, { token }, options) {
    const socket = new WebSocket(socketUrl(server, token), options);
    const frames = [];
    socket.on('message', (data) => frames.push(JSON.parse(data)));
    const closed = new Promise((resolve) => socket.on('close', resolve));
    await once(socket, 'open');

    async function next(type) {
        const signal = AbortSignal.timeout(PATIENCE_MS);
        const position = () => frames.findIndex((frame) => frame.type === type);
        while (position() < 0) await once(socket, 'message', { signal });
        return frames.splice(position(), 1)[0];
    }

    return { socket, frames, next, closed };
}
