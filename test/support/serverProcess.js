import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from './ports.js';

const ROOT = path.join(import.meta.dirname, '../..');

/** Starts a server entry point as a process of its own, on loopback, and waits until it is healthy. */
export async function spawnServer(entry, databaseUrl, env = {}) {
    const port = await freePort();
    const url = `http://127.0.0.1:${port}`;
    const child = spawn(process.execPath, [entry], {
        cwd: ROOT,
        stdio: ['ignore', 'ignore', 'inherit'],
        env: {
            ...process.env,
            DATABASE_URL: databaseUrl,
            GOOGLE_CLIENT_IDS: 'unused',
            PUBLIC_URL: url,
            HOST: '127.0.0.1',
            PORT: port,
            ...env,
        },
    });
    const exited = once(child, 'exit');

    while (
        !(await fetch(`${url}/health`).then(
            ({ ok }) => ok,
            () => false,
        ))
    ) {
        if (child.exitCode !== null) throw new Error(`${entry} did not start`);
        await sleep(100);
    }

    /** Resolves to the exit code. */
    async function stop(signal = 'SIGTERM') {
        child.kill(signal);
        return (await exited)[0];
    }
    return { url, pid: child.pid, stop };
}
