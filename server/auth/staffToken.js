import { secretsMatch } from './secrets.js';
import { notFound, unauthorized } from '../http/errors.js';
import { createLimiter, spend } from '../http/rateLimits.js';

const WRONG_TOKENS_PER_MINUTE = 30;

/** Refuses all but the staff token, and an address that keeps guessing whatever it sends. */
export async function requireStaffToken({ server, ip }, token = '') {
    const { adminToken } = server.settings;
    if (!adminToken) throw notFound();

    // Counted first and given back if right, so that guesses sent together are all counted.
    const guesses = createLimiter(server.db, WRONG_TOKENS_PER_MINUTE);
    const key = `${ip} staff token`;
    await spend(guesses, key, 'Too many wrong tokens. Try again in a minute.');
    if (!secretsMatch(token, adminToken)) throw unauthorized('That is not the staff token');
    await guesses.reward(key);
}
