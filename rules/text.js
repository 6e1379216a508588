import { z } from 'zod';

// PostgreSQL cannot store NUL, and half a surrogate pair has no UTF-8 form.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

/** The length that every limit counts: Unicode code points, after trimming. */
export function textLength(value) {
    return [...value.trim()].length;
}

/** Text that a person typed, trimmed. `missing` is the message for an empty value. */
export function text({ min = 1, max, missing = 'Fill this in' }) {
    const problemWith = (value) => {
        const length = textLength(value);
        if (length < min) return length === 0 ? missing : `Use at least ${min} characters`;
        if (length > max) return `Use at most ${max} characters`;
        return UNSTORABLE.test(value) ? 'This holds a character that cannot be saved' : null;
    };
    return z
        .string(missing)
        .trim()
        .superRefine((value, context) => {
            const message = problemWith(value);
            if (message) context.addIssue({ code: 'custom', message });
        })
        .meta({ minLength: min, maxLength: max });
}

/** Text that may be left blank, which is kept as null. */
export function optionalText({ max }) {
    return text({ min: 0, max, missing: 'Use text here' })
        .transform((value) => value || null)
        .nullish();
}

export const HANDLE_LENGTH = { min: 3, max: 30 };

/** Drops what people add when they type a handle: capitals, spaces around it and a leading @. */
function normalizeHandle(typed) {
    return typed.trim().replace(/^@/, '').toLowerCase();
}

export const handle = z
    .string('Choose a handle')
    .overwrite(normalizeHandle)
    .regex(
        new RegExp(`^[a-z0-9_]{${HANDLE_LENGTH.min},${HANDLE_LENGTH.max}}$`),
        `Use ${HANDLE_LENGTH.min} to ${HANDLE_LENGTH.max} letters (a-z), digits or underscores`,
    );

export const searchText = text({ min: 0, max: 80, missing: 'Use text here' });
