import path from 'node:path';
import { runner } from 'node-pg-migrate';

/** Brings the database up to date. Instances that start together take turns. */
export async function migrate(databaseUrl) {
    await runner({
        databaseUrl: { connectionString: databaseUrl, connectionTimeoutMillis: 5000 },
        dir: path.join(import.meta.dirname, '../migrations'),
        direction: 'up',
        migrationsTable: 'migrations',
        advisoryLockMode: 'wait',
        singleTransaction: true,
        log: () => {},
    });
}
