import { CLOSE_CODES, HEARTBEAT_MS } from '@turnout/rules/realtime.js';
import { connectClient } from '../../../src/services/client';
import { scriptedSocket } from '../support/scriptedSocket';

// Node has this global, and phones do not.
delete globalThis.MessageEvent;
const { openSocket } = require('../../../src/services/socket');

const handlers = { onOpen: jest.fn(), onEvent: jest.fn(), onSessionEnded: jest.fn() };
const wait = (ms) => jest.advanceTimersByTimeAsync(ms);

let sockets;
let close;

beforeEach(async () => {
    jest.useFakeTimers();
    jest.spyOn(Math, 'random').mockReturnValueOnce(0);
    connectClient({ apiUrl: 'https://turnout.example' });
    const WebSocket = scriptedSocket();
    sockets = WebSocket.sockets;
    close = openSocket({ WebSocket, token: 'secret', ...handlers });
    await wait(0);
    sockets[0].accept();
});

afterEach(() => close());

test('connects with the session token and passes events on', () => {
    sockets[0].emit({ type: 'join', targetId: 'run' });

    expect(sockets[0].url).toBe('wss://turnout.example/ws?token=secret');
    expect(handlers.onOpen.mock.calls).toEqual([[false]]);
    expect(handlers.onEvent.mock.calls).toEqual([[{ type: 'join', targetId: 'run' }]]);
});

test('waits longer after each failure, up to a limit, and then reports the break', async () => {
    for (const seconds of [1, 2, 4, 8, 15, 15]) {
        const attempts = sockets.length;
        sockets.at(-1).close();
        await wait(seconds * 1000 - 1);
        expect(sockets).toHaveLength(attempts);
        await wait(1);
        expect(sockets).toHaveLength(attempts + 1);
    }
    sockets.at(-1).accept();
    expect(handlers.onOpen).toHaveBeenLastCalledWith(true);
});

test('replaces a socket whose heartbeats stop', async () => {
    for (let beat = 0; beat < 3; beat += 1) {
        await wait(HEARTBEAT_MS);
        sockets[0].emit({ type: 'heartbeat' });
    }
    expect(sockets).toHaveLength(1);

    await wait(HEARTBEAT_MS * 1.5);
    expect(sockets).toHaveLength(2);
});

test('stays closed once the session has ended', async () => {
    sockets[0].close(CLOSE_CODES.sessionEnded);
    await wait(HEARTBEAT_MS * 4);

    expect(sockets).toHaveLength(1);
    expect(handlers.onSessionEnded).toHaveBeenCalledTimes(1);
});

test('stays closed when the app closes it between attempts', async () => {
    sockets[0].close();
    close();
    await wait(HEARTBEAT_MS * 4);

    expect(sockets).toHaveLength(1);
});
