import { once } from 'node:events';
import { createServer } from 'node:net';
import { isOutage } from '../server/database/outage.js';
import { DATABASE_URL } from './postgres.js';

const EXAMPLE = 'DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/turnout_dev';
const LOGIN_REFUSED = /^28...$/;
const NOT_ALLOWED = '42501';

/** A fault in the developer's set-up. Its message says what to do. */
export class SetUpError extends Error {}

/** The port in the named variable, once it is known to be free. */
export async function readPort(name, fallback, host) {
    const port = Number(process.env[name] || fallback);
    if (!Number.isInteger(port) || port < 1 || port > 65535) {
        throw new SetUpError(`${name} must be a port number, such as ${fallback}.`);
    }
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch((error) => {
        if (error.code !== 'EADDRINUSE') throw error;
        throw new SetUpError(
            `Port ${port} is taken. Stop what uses it, or set ${name} to another.`,
        );
    });
    await once(probe.close(), 'close');
    return port;
}

function adviceFor(error) {
    if (error instanceof SetUpError) return error.message;
    if (!/^postgres(ql)?:$/.test(URL.parse(DATABASE_URL)?.protocol)) {
        return `DATABASE_URL is not a PostgreSQL address. Write it like this:\n${EXAMPLE}`;
    }
    // With no password to send, pg gives up by itself and its error has no code.
    if (
        LOGIN_REFUSED.test(error.code) ||
        error.code === NOT_ALLOWED ||
        /^SASL/.test(error.message)
    ) {
        return `PostgreSQL refused: ${error.message}.\nSet a login that may create databases:\n${EXAMPLE}`;
    }
    if (isOutage(error) || error.message === 'timeout expired') {
        return `PostgreSQL does not answer at ${new URL(DATABASE_URL).host}. Start it, or set its address:\n${EXAMPLE}`;
    }
    return null;
}

/** Ends the process with a short message for a fault of set-up, and the whole error otherwise. */
export function exitWithAdvice(error) {
    console.error(adviceFor(error) ?? error);
    process.exit(1);
}
