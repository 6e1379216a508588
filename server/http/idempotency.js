import { z } from 'zod';
import { newRow, sql } from '../database/sql.js';
import { sha256 } from '../auth/secrets.js';
import { conflict } from './errors.js';

export const idempotencyHeaders = z.looseObject({
    'idempotency-key': z
        .string()
        .max(200, 'Use an Idempotency-Key of at most 200 characters')
        .optional(),
});

/**
 * Runs `create`, which returns the new thing's id, unless this Idempotency-Key already made one.
 * Call it inside `request.write`, whose lock makes a simultaneous twin wait for the first.
 */
export async function createOnce(tx, request, create) {
    const key = request.headers['idempotency-key'];
    if (!key) return create();

    const userId = request.viewer.id;
    const requestHash = sha256(JSON.stringify([request.url, request.body]));
    const earlier = await tx.one(sql`
        select request_hash, created_id from idempotency_keys
        where user_id = ${userId} and key = ${key}`);
    if (earlier) {
        if (earlier.requestHash.equals(requestHash)) return earlier.createdId;
        throw conflict(
            'key_reused',
            'This Idempotency-Key was already used for a different request',
        );
    }

    const createdId = await create();
    await tx.run(sql`
        insert into idempotency_keys
        ${newRow({ userId, key, requestHash, createdId, createdAt: tx.now() })}`);
    return createdId;
}
