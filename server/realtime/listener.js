import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import { EVENTS_CHANNEL } from './publish.js';

export const LISTENER_NAME = 'turnout-listener';

const CHECK_EVERY_MS = 1000;
const PATIENCE_MS = 3000;

/**
 * Hands `onMessage` whatever any instance publishes. Messages are lost while its connection is
 * down, so `onListening` runs each time it is up. Resolves to a function that stops it.
 */
export async function listen({ databaseUrl, log, onMessage, onListening }) {
    const stopping = new AbortController();
    let client;
    let isListening = false;

    async function connect() {
        client = new pg.Client({
            connectionString: databaseUrl,
            application_name: LISTENER_NAME,
            connectionTimeoutMillis: PATIENCE_MS,
            query_timeout: PATIENCE_MS,
        });
        // The next check reports the loss; unheard, it would end the process.
        client.on('error', () => {});
        client.on('notification', ({ payload }) => onMessage(JSON.parse(payload)));
        await client.connect();
        await client.query(`listen ${EVENTS_CHANNEL}`);
    }

    async function check() {
        try {
            // Only a query shows that a connection has died silently, as in a failover.
            await (isListening ? client.query('select') : connect().then(onListening));
            isListening = true;
        } catch (error) {
            if (isListening) log.warn(`Lost the event listener: ${error.message}`);
            isListening = false;
            client.end();
        }
    }

    async function watch() {
        const { signal } = stopping;
        while (await sleep(CHECK_EVERY_MS, true, { signal }).catch(() => false)) await check();
    }

    await check();
    const watching = watch();

    return async function stop() {
        stopping.abort();
        await watching;
        await client.end();
    };
}
