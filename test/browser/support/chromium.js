import { existsSync } from 'node:fs';
import path from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath() {
    const folders = process.env.PATH.split(path.delimiter);
    return NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name))).find(
        existsSync,
    );
}

/** Launch options for the installed Chromium, which can then reach nothing but loopback. */
export function chromiumOptions() {
    const executablePath = process.env.CHROMIUM_PATH || findOnPath();
    if (!executablePath)
        throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
    return { executablePath, args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'] };
}
