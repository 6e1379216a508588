// Exports the release bundles for iOS and Android, and fails if either is unfit to ship.
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { exportApp } from './expo.js';

const PLATFORMS = ['ios', 'android'];
const MAX_MEGABYTES = 6;
// Hermes's compiler is not built for Linux on Arm, where the JavaScript is measured instead.
const CAN_COMPILE = !(process.platform === 'linux' && process.arch === 'arm64');

const readJson = async (file) => JSON.parse(await readFile(file));

async function faultsOf(platform, bundle) {
    const megabytes = (await stat(bundle)).size / 1e6;
    const { sources } = await readJson(`${bundle}.map`);
    console.log(`${platform}: ${megabytes.toFixed(2)} MB from ${sources.length} modules`);

    return [
        megabytes > MAX_MEGABYTES && `is over ${MAX_MEGABYTES} MB`,
        // If paths were ever written another way, the search below would pass on anything.
        !sources.includes('/App.js') && 'has a source map that does not list /App.js',
        ...sources
            .filter((file) => /^\/(dev|test|bench)\//.test(file))
            .map((file) => `holds ${file}`),
    ].filter(Boolean);
}

const { folder, remove } = await exportApp('.', [
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...(CAN_COMPILE ? [] : ['--no-bytecode']),
    '--source-maps',
]);
try {
    const { fileMetadata } = await readJson(path.join(folder, 'metadata.json'));
    for (const platform of PLATFORMS) {
        const bundle = path.join(folder, fileMetadata[platform].bundle);
        for (const fault of await faultsOf(platform, bundle)) {
            console.error(`The ${platform} bundle ${fault}.`);
            process.exitCode = 1;
        }
    }
} finally {
    await remove();
}
