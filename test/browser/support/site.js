import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { exportApp } from '../../../dev/expo.js';

/** Makes a production web build of the app with its stand-ins, and serves it on loopback. */
export async function serveApp() {
    const build = await exportApp('dev', ['--platform', 'web']);
    const site = createServer(sirv(build.folder, { single: true })).listen(0, '127.0.0.1');
    await once(site, 'listening');

    async function stop() {
        site.close();
        await build.remove();
    }
    return { url: `http://127.0.0.1:${site.address().port}`, stop };
}
