import { HANDLE_LENGTH } from './text.js';

// Letters of scripts without case do not count: Chinese or Thai puts no space around a name.
const WORD = String.raw`[\p{Lu}\p{Ll}\p{Nd}_]`;
const AT_SIGN = String.raw`(?<!${WORD}\p{M}*)[@＠]`;
const HANDLE_CHARACTER = '[A-Za-z0-9_]';
const WEB_ADDRESS = 'https?://[!-~]+';

const MENTION = new RegExp(
    `${WEB_ADDRESS}|${AT_SIGN}(${HANDLE_CHARACTER}{${HANDLE_LENGTH.min},${HANDLE_LENGTH.max}})` +
        String.raw`(?!${WORD}|\p{M})`,
    'gu',
);
const UNFINISHED_MENTION = new RegExp(String.raw`${AT_SIGN}([\p{L}\p{M}\p{Nd}_]*)$`, 'u');

/** Cuts a comment into `{ text }` pieces. One that has the form of a mention also has `handle`. */
export function splitMentions(body) {
    const pieces = [];
    let end = 0;
    for (const { 0: text, 1: handle, index } of body.matchAll(MENTION)) {
        if (!handle) continue;
        pieces.push({ text: body.slice(end, index) }, { text, handle: handle.toLowerCase() });
        end = index + text.length;
    }
    return [...pieces, { text: body.slice(end) }].filter(({ text }) => text);
}

export function mentionedHandles(body) {
    return [...new Set(splitMentions(body).flatMap(({ handle }) => handle ?? []))];
}

/** What has been typed after an @ that ends at the caret, or undefined. */
export function unfinishedMention(body, caret) {
    return UNFINISHED_MENTION.exec(body.slice(0, caret))?.[1];
}

/** Replaces the unfinished mention at the caret with a whole one. */
export function finishMention(body, caret, handle) {
    const before = body.slice(0, caret).replace(UNFINISHED_MENTION, `@${handle} `);
    return { body: before + body.slice(caret).replace(/^ /, ''), caret: before.length };
}
