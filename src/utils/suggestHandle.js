import { HANDLE_LENGTH } from '@turnout/rules/text.js';

// Latin letters that Unicode does not split into a plain letter and an accent.
const PLAIN_LETTERS = {
    ß: 'ss',
    æ: 'ae',
    œ: 'oe',
    ø: 'o',
    ł: 'l',
    đ: 'd',
    ð: 'd',
    þ: 'th',
    ı: 'i',
};

/** A valid handle made from a name, or '' when the name has too few letters that a handle allows. */
export function suggestHandle(name) {
    const handle = name
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[^a-z0-9\s_-]/g, (letter) => PLAIN_LETTERS[letter] ?? '')
        .replace(/[\s_-]+/g, '_')
        .slice(0, HANDLE_LENGTH.max)
        .replace(/^_|_$/g, '');
    return handle.length < HANDLE_LENGTH.min ? '' : handle;
}
