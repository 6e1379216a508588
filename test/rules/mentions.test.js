import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    finishMention,
    mentionedHandles,
    splitMentions,
    unfinishedMention,
} from '@turnout/rules/mentions.js';
import * as fc from 'fast-check';

test('a mention is a whole handle at the start of a word', () => {
    for (const [body, handles] of [
        ['Bring balls, @Runner_1.', ['runner_1']],
        ["(@sam) @ALEX's @sam", ['sam', 'alex']],
        ['@sam,@alex/@kim\n@lee!', ['sam', 'alex', 'kim', 'lee']],
        ['❤️@sam🎾', ['sam']],
        ['明天见＠sam你来吗 @alex님', ['sam', 'alex']],
        ['sam@example.com café@sam cafe\u0301@sam', []],
        ['https://example.com/@sam', []],
        ['@josé @jose\u0301', []],
        [`@al @${'a'.repeat(31)} @ sam`, []],
    ]) {
        assert.deepEqual(mentionedHandles(body), handles, body);
    }
});

test('the pieces of any comment add up to the comment', () => {
    const piece = fc.oneof(
        fc.constantFrom('@', '@sam', ' ', 'http://'),
        fc.string({ unit: 'binary' }),
    );
    fc.assert(
        fc.property(fc.array(piece), (pieces) => {
            const body = pieces.join('');
            assert.equal(
                splitMentions(body)
                    .map(({ text }) => text)
                    .join(''),
                body,
            );
        }),
        { seed: 1 },
    );
});

test('a suggestion replaces only what was typed after the @', () => {
    assert.equal(unfinishedMention('Hi @', 4), '');
    assert.equal(unfinishedMention('Hi @Zoë and you', 7), 'Zoë');
    assert.equal(unfinishedMention('Hi @zoe and', 11), undefined);
    assert.equal(unfinishedMention('me@home', 7), undefined);
    assert.deepEqual(finishMention('Hi @Zoë and you', 7, 'zoe_k'), {
        body: 'Hi @zoe_k and you',
        caret: 10,
    });
});
