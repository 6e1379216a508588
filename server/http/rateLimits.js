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

/** Counts each route's calls per account, or per address where there is none, across instances. */
export function limitRates(app) {
    const limiters = new Map();

    function limiterFor(points) {
        if (!limiters.has(points)) {
            limiters.set(
                points,
                new RateLimiterPostgres({
                    storeClient: app.db.pool,
                    storeType: 'pool',
                    tableName: 'rate_limits',
                    tableCreated: true,
                    clearExpiredByTimeout: false,
                    keyPrefix: '',
                    points,
                    duration: 60,
                }),
            );
        }
        return limiters.get(points);
    }

    app.addHook('preHandler', async (request) => {
        const { config, url } = request.routeOptions;
        const limit = rateLimitOf({ method: request.method, config });
        if (!limit || request.is404) return;
        try {
            await limiterFor(limit.perMinute).consume(
                `${request.viewer?.id ?? request.ip} ${request.method} ${url}`,
            );
        } catch (refusal) {
            if (!(refusal instanceof RateLimiterRes)) throw refusal;
            throw rateLimited(
                limit.message ?? DEFAULT_MESSAGE,
                Math.max(1, Math.ceil(refusal.msBeforeNext / 1000)),
            );
        }
    });
}
