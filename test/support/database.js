import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, siblingDatabase } from '../../dev/postgres.js';

export async function createThrowawayDatabase() {
    const url = siblingDatabase(`turnout_test_${randomBytes(6).toString('hex')}`);
    await createDatabase(url);
    return { url, drop: () => dropDatabase(url) };
}
