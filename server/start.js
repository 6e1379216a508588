import { buildApp } from './app.js';
import { migrate } from './database/migrate.js';
import { startScheduler } from './scheduler.js';
import { hangUpOnceDrained } from './shutdown.js';

/** Migrates, listens and starts the scheduled jobs. `close` lets requests in flight finish. */
export async function startServer({ host, port, ...settings }) {
    await migrate(settings.databaseUrl);
    const app = await buildApp(settings);
    const stopScheduler = await startScheduler(app);
    app.addHook('onClose', stopScheduler);
    hangUpOnceDrained(app);
    try {
        return { app, url: await app.listen({ host, port }), close: () => app.close() };
    } catch (error) {
        await app.close();
        throw error;
    }
}
