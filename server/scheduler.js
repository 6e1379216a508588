import { Logger, parseCronItems, run } from 'graphile-worker';
import { connectDatabase } from './database/connect.js';
import { MINUTE_MS } from './time.js';

const JOB_QUERY_TIMEOUT_MS = 10 * MINUTE_MS;

/** Runs the jobs that `app.schedule` declared. Each tick runs once, however many instances there are. */
export async function startScheduler({ jobs, log, settings }) {
    const db = connectDatabase({ ...settings, log, queryTimeoutMs: JOB_QUERY_TIMEOUT_MS });
    const runner = await run({
        connectionString: settings.databaseUrl,
        maxPoolSize: 2,
        noHandleSignals: true,
        pollInterval: MINUTE_MS,
        logger: new Logger(() => (level, message) => {
            if (level === 'error' || level === 'warning') log.warn(message);
        }),
        taskList: Object.fromEntries(
            [...jobs].map(([name, job]) => [name, async () => void (await job.run(db))]),
        ),
        parsedCronItems: parseCronItems(
            // The next tick does the same work, so a failed one is not worth many retries.
            [...jobs].map(([task, { cron }]) => ({
                task,
                match: cron,
                options: { maxAttempts: 3, backfillPeriod: 0 },
            })),
        ),
    });

    return async function stop() {
        await runner.stop();
        await db.close();
    };
}
