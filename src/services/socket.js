import { CLOSE_CODES, HEARTBEAT_MS } from '@turnout/rules/realtime.js';
import ReconnectingWebSocket from 'partysocket/ws';
import { client } from './client';

const LONGEST_SILENCE_MS = HEARTBEAT_MS + 10_000;

// partysocket copies each message into a MessageEvent, which React Native does not provide.
globalThis.MessageEvent ??= class extends Event {
    constructor(type, { data }) {
        super(type);
        this.data = data;
    }
};

/**
 * Keeps a socket to the server open, reconnecting with backoff, until the session ends.
 * @param {object} options
 * @param {(again: boolean) => void} options.onOpen `again` after a break, when events were missed.
 * @param {(event: { type: string }) => void} options.onEvent
 * @param {() => void} options.onSessionEnded
 * @returns {() => void} Closes it for good.
 */
export function openSocket({ WebSocket, token, onOpen, onEvent, onSessionEnded }) {
    const url = client.getUri({ url: '/ws', params: { token } }).replace(/^http/i, 'ws');
    // Phones that lose the server together must not all return together.
    const spread = 1 + Math.random();
    const socket = new ReconnectingWebSocket(url, null, {
        WebSocket,
        connectionTimeout: 10_000,
        minReconnectionDelay: 1000 * spread,
        maxReconnectionDelay: 15_000 * spread,
        reconnectionDelayGrowFactor: 2,
        shouldReconnectOnClose: ({ code }) => code !== CLOSE_CODES.sessionEnded,
    });
    let hasOpened = false;
    let silence;

    // A phone's socket can be dead for many minutes without closing.
    function expectHeartbeat() {
        clearTimeout(silence);
        silence = setTimeout(() => socket.reconnect(), LONGEST_SILENCE_MS);
    }

    socket.onopen = () => {
        expectHeartbeat();
        onOpen(hasOpened || socket.retryCount > 0);
        hasOpened = true;
    };
    socket.onmessage = ({ data }) => {
        expectHeartbeat();
        onEvent(JSON.parse(data));
    };
    socket.onclose = ({ code }) => {
        clearTimeout(silence);
        if (code === CLOSE_CODES.sessionEnded) onSessionEnded();
    };

    return () => {
        clearTimeout(silence);
        socket.close();
    };
}
