import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';

export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url');

export const sha256 = (value) => createHash('sha256').update(value).digest();

export const secretsMatch = (given, expected) => timingSafeEqual(sha256(given), sha256(expected));
