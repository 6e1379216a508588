import { execFile, spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const ROOT = path.join(import.meta.dirname, '..');

const CLI = path.join(ROOT, 'node_modules/expo/bin/cli');
// Headless also stops Expo from fetching its debugger and announcing itself on the network.
const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const optionsWith = (env) => ({ cwd: ROOT, env: { ...process.env, ...OFFLINE, ...env } });

/** Starts Expo's development server for the project in dev/, and returns its process. */
export function startExpo(args, env) {
    return spawn(process.execPath, [CLI, 'start', 'dev', ...args], {
        ...optionsWith(env),
        stdio: 'inherit',
    });
}

/** Exports the project in '.' or 'dev' into a temporary folder, which the caller removes. */
export async function exportApp(project, args) {
    const folder = await mkdtemp(path.join(tmpdir(), 'turnout-export-'));
    const remove = () => rm(folder, { recursive: true, force: true });
    try {
        await promisify(execFile)(
            process.execPath,
            [CLI, 'export', ...args, '--output-dir', folder],
            { ...optionsWith(), cwd: path.join(ROOT, project) },
        );
    } catch (error) {
        await remove();
        throw error;
    }
    return { folder, remove };
}
