import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run } from 'graphile-worker';
import { connectDatabase } from './database/connect.js';
import { MINUTE_MS } from './time.js';

const JOB_QUERY_TIMEOUT_MS = 10 * MINUTE_MS;
const QUEUE_QUERY_TIMEOUT_MS = 20_000;
const RESTART_DELAY_MS = 2000;

/** Runs the jobs that `app.schedule` declared. Each tick runs once, however many instances there are. */
export async function startScheduler({ jobs, log, settings }) {
    const db = connectDatabase({ ...settings, log, queryTimeoutMs: JOB_QUERY_TIMEOUT_MS });
    // The worker's own pool has no timeouts, so a connection that died silently would stall it.
    const queue = connectDatabase({ ...settings, log, queryTimeoutMs: QUEUE_QUERY_TIMEOUT_MS });
    const options = {
        pgPool: queue.pool,
        noHandleSignals: true,
        pollInterval: MINUTE_MS,
        // Unbatched, a job that ends while the database is down takes the process with it.
        preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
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
    };
    let runner = await run(options);
    let isStopping = false;

    // A runner gives up when it cannot record a job's end.
    async function keepRunning() {
        while (!isStopping) {
            await runner?.promise;
            runner = undefined;
            await sleep(RESTART_DELAY_MS, undefined, { ref: false });
            if (!isStopping) runner = await run(options).catch(({ message }) => log.warn(message));
        }
    }
    keepRunning();

    return async function stop() {
        isStopping = true;
        await runner?.stop();
        await Promise.all([db.close(), queue.close()]);
    };
}
