import { hashKey } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';

/**
 * Wraps `create(body, idempotencyKey)` as a `mutationFn`. Sending the same body again reuses its
 * key, so that the server creates it once. A changed body, or one after a success, gets a new key.
 */
export function useIdempotencyKey(create) {
    const attempt = useRef(null);

    return async (body) => {
        const fingerprint = hashKey([body]);
        if (attempt.current?.fingerprint !== fingerprint) {
            attempt.current = { fingerprint, key: randomUUID() };
        }
        const created = await create(body, attempt.current.key);
        attempt.current = null;
        return created;
    };
}
