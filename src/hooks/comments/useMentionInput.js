import { finishMention, mentionedHandles, unfinishedMention } from '@turnout/rules/mentions.js';
import { useRef, useState } from 'react';

/** Follows the caret of the text input that gets `inputProps`, and writes mentions into it. */
export function useMentionInput(body, setBody) {
    const input = useRef(null);
    const [caret, setCaret] = useState(body.length);
    // Set only to move the caret: an input whose selection is always controlled fights the keyboard.
    const [selection, setSelection] = useState({ start: caret, end: caret });

    function write(next) {
        setBody(next.body);
        setCaret(next.caret);
        setSelection({ start: next.caret, end: next.caret });
        input.current.focus();
    }

    return {
        /** What follows the @ being typed, or undefined. */
        typed: unfinishedMention(body, caret),
        finish: (handle) => write(finishMention(body, caret, handle)),
        address(handle) {
            const next = mentionedHandles(body).includes(handle) ? body : `@${handle} ${body}`;
            write({ body: next, caret: next.length });
        },
        inputProps: {
            ref: input,
            value: body,
            selection,
            onChangeText(next) {
                setSelection(undefined);
                setBody(next);
            },
            onSelectionChange({ nativeEvent }) {
                setSelection(undefined);
                setCaret(nativeEvent.selection.end);
            },
        },
    };
}
