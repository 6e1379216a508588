import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { rateLimited } from './errors.js';

const DEFAULT_LIMIT = { perMinute: 600 };
const DEFAULT_MESSAGE = 'You are doing that too quickly. Try again in a minute.';

/** A route's limit: its own `config.rateLimit`, or else the default for every write. */
export function rateLimitOf({ method, config }) {
    return (
        config?.rateLimit ?? (['GET', 'HEAD', 'OPTIONS'].includes(method) ? null : DEFAULT_LIMIT)
    );
}

/** Counts uses of each key, across instances. */
export function createLimiter(db, perMinute) {
    return new RateLimiterPostgres({
        storeClient: db.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: '',
        points: perMinute,
        duration: 60,
    });
}

/** Counts one use of `key`; a 429 where that is past the limit. */
export async function spend(limiter, key, message = DEFAULT_MESSAGE) {
    try {
        await limiter.consume(key);
    } catch (refusal) {
        if (!(refusal instanceof RateLimiterRes)) throw refusal;
        throw rateLimited(message, Math.max(1, Math.ceil(refusal.msBeforeNext / 1000)));
    }
}

/** Counts each route's calls per account, or per address where there is none. */
export function limitRates(app) {
    const limiters = {};

    app.addHook('preHandler', async (request) => {
        const { config, url } = request.routeOptions;
        const limit = rateLimitOf({ method: request.method, config });
        if (!limit || request.is404) return;
        limiters[limit.perMinute] ??= createLimiter(app.db, limit.perMinute);
        const key = `${request.viewer?.id ?? request.ip} ${request.method} ${url}`;
        await spend(limiters[limit.perMinute], key, limit.message);
    });
}
