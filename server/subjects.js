import { readdir } from 'node:fs/promises';
import path from 'node:path';
import autoload from '@fastify/autoload';

/** Registers the routes.js, …Routes.js and jobs.js in each subject's folder. */
export async function registerSubjects(app) {
    for (const entry of await readdir(import.meta.dirname, { withFileTypes: true })) {
        if (!entry.isDirectory() || entry.name === 'node_modules') continue;
        await app.register(autoload, {
            dir: path.join(import.meta.dirname, entry.name),
            matchFilter: /(routes|jobs)\.js$/i,
            maxDepth: 0,
            forceESM: true,
        });
    }
}
